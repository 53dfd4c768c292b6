import React from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '@/components/TextField';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { portfolioApi } from './api';
import { LinkField } from './LinkField';
import { useTranslate } from './locales';
import type { PortfolioScreenProps } from './routes';

export function ProfileFormScreen({
  route,
}: PortfolioScreenProps<'ProfileForm'>): React.JSX.Element {
  const t = useTranslate();
  const [saveProfile] = portfolioApi.useSavePortfolioProfileMutation();
  const form = useForm({ defaultValues: route.params.profile });
  return (
    <FormScreen
      title={t('profile')}
      form={form}
      onSave={profile =>
        saveProfile({
          ...profile,
          name: profile.name.trim(),
          email: profile.email.trim(),
        }).unwrap()
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('name')}
        autoComplete="name"
        maxLength={100}
        rules={{ validate: name => name.trim() !== '' || t('nameRequired') }}
      />
      <FormTextField
        control={form.control}
        name="headline"
        label={t('headline')}
        placeholder={t('headlinePlaceholder')}
        maxLength={120}
      />
      <FormTextField
        control={form.control}
        name="about"
        label={t('about')}
        multiline
        maxLength={2000}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={254}
        rules={{
          validate: email =>
            /^([^\s@]+@[^\s@]+\.[^\s@]+)?$/.test(email.trim()) ||
            t('emailInvalid'),
        }}
      />
      <LinkField control={form.control} name="link" />
    </FormScreen>
  );
}
