import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Dices from 'lucide-react-native/icons/dices';
import React, { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ErrorState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { FormTextField } from '@/components/TextField';
import { SecretField } from '@/features/app-lock/SecretField';
import { useDependencies } from '@/features/app-lock/use-unlocked-query';
import { DEFAULT_PASSWORD_OPTIONS, generatePassword } from '@/lib/passwords';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { type PasswordRoutes, useCredentials } from '../credentials-context';
import { useCredential } from '../hooks/use-credential';
import { useTranslate } from '../locales';
import { addCredentials, updateCredential } from '../repository';
import type { Credential, CredentialSecret } from '../schema';

interface CredentialFormProps {
  credential?: Credential;
  secret?: CredentialSecret;
}

function CredentialForm({
  credential,
  secret,
}: CredentialFormProps): React.JSX.Element {
  const t = useTranslate();
  const dependencies = useDependencies();
  const { query } = useCredentials();
  const defaultValues = {
    title: credential?.title ?? '',
    site: credential?.site ?? '',
    username: credential?.username ?? '',
    password: secret?.password ?? '',
    notes: secret?.notes ?? '',
  };
  const form = useForm({ defaultValues });
  const { control } = form;
  const password = useController({
    control,
    name: 'password',
    rules: { required: t('passwordRequired') },
  });

  const saveForm = async (values: typeof defaultValues): Promise<void> => {
    const input = {
      ...values,
      title: values.title.trim(),
      site: values.site.trim(),
      username: values.username.trim(),
    };
    await (credential
      ? updateCredential(dependencies, credential, input)
      : addCredentials(dependencies, [input])
    ).finally(query.refetch);
  };
  const literalProps = {
    control,
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
  } as const;

  return (
    <FormScreen
      title={t(credential ? 'edit' : 'add')}
      form={form}
      onSave={saveForm}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('title')}
        rules={{
          validate: (title, { site }) =>
            !!(title + site).trim() || t('titleRequired'),
        }}
      />
      <FormTextField
        {...literalProps}
        name="site"
        label={t('site')}
        keyboardType="url"
        placeholder="example.com"
      />
      <FormTextField
        {...literalProps}
        name="username"
        label={t('username')}
        keyboardType="email-address"
      />
      <SecretField
        label={t('password')}
        value={password.field.value}
        error={password.fieldState.error?.message}
        onChange={password.field.onChange}
      />
      <Button
        variant="secondary"
        icon={Dices}
        label={t('generate')}
        onPress={() =>
          password.field.onChange(
            generatePassword(
              dependencies.services.cryptography.generateRandomBytes,
              DEFAULT_PASSWORD_OPTIONS,
            ).text,
          )
        }
      />
      <FormTextField
        {...literalProps}
        name="notes"
        label={t('notes')}
        multiline
      />
    </FormScreen>
  );
}

export function CredentialFormScreen({
  route,
}: NativeStackScreenProps<
  PasswordRoutes,
  'CredentialForm'
>): React.JSX.Element {
  const t = useTranslate();
  const { id } = route.params;
  const { credential, secret } = useCredential(id);
  // Locking drops the queries' data; the form must stay mounted through it.
  const [original, setOriginal] = useState<CredentialFormProps | undefined>(
    id ? undefined : {},
  );
  if (!original && credential && secret.data) {
    setOriginal({ credential, secret: secret.data });
  }
  return original ? (
    <CredentialForm {...original} />
  ) : (
    <Screen title={t('edit')} leading="close">
      {secret.error ? (
        <ErrorState error={secret.error} onRetry={secret.refetch} />
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}
