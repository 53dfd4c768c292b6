import React from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { ScreenFrame } from '@/components/Screen';
import { Text } from '@/components/Text';
import { FormTextField } from '@/components/TextField';
import type { RootScreenProps } from '@/features/catalog/routes';
import { useSession } from '@/features/session/session-slice';
import { IS_ONBOARDED } from '@/features/session/session-thunks';
import { describeError } from '@/i18n/common';
import { getErrorDetails } from '@/lib/errors';
import { usePreference } from '@/store/preferences';
import { TileMosaic } from './components/TileMosaic';
import { useSendCode } from './hooks/use-send-code';
import { useTranslate } from './locales';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

export function SignInScreen({
  navigation,
}: RootScreenProps<'SignIn'>): React.JSX.Element {
  const t = useTranslate();
  const session = useSession();
  const sendCode = useSendCode();
  const [, setIsOnboarded] = usePreference(IS_ONBOARDED);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: session.user?.email ?? '' },
  });

  const submitEmail = handleSubmit(async values => {
    const email = values.email.trim().toLowerCase();
    try {
      navigation.navigate('Code', { email, resendAt: await sendCode(email) });
    } catch (error) {
      const isInvalid = getErrorDetails(error).code === 'invalid_request';
      setError('email', {
        message: isInvalid ? t('emailInvalid') : describeError(error),
      });
    }
  });

  const continueAsGuest = (): void => {
    setIsOnboarded(true);
    navigation.replace('Home');
  };

  return (
    <ScreenFrame>
      <ScrollView
        className="flex-1"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-4 pb-4 pt-6"
      >
        <TileMosaic />
        <View className="gap-3 px-2 pt-2">
          <View className="flex-row items-center gap-3">
            <Logo />
            <Text variant="subtitle">Sundry</Text>
          </View>
          <Text role="heading" variant="figure" isNumeric={false}>
            {t('headline')}
          </Text>
          <Text tone="muted">
            {t(
              session.status === 'expired'
                ? 'expiredIntroduction'
                : 'introduction',
            )}
          </Text>
        </View>
      </ScrollView>
      <View className="gap-2.5 px-4 pb-3 pt-2">
        <FormTextField
          control={control}
          name="email"
          rules={{
            validate: email => EMAIL_PATTERN.test(email) || t('emailInvalid'),
          }}
          label={t('email')}
          placeholder={t('emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => submitEmail()}
        />
        <Button
          label={t('sendCode')}
          isBusy={formState.isSubmitting}
          onPress={submitEmail}
        />
        {navigation.getState().routes[0].name === 'SignIn' ? (
          <Button
            variant="plain"
            label={t('continueAsGuest')}
            onPress={continueAsGuest}
          />
        ) : (
          <Button
            variant="plain"
            label={t('notNow')}
            onPress={navigation.goBack}
          />
        )}
      </View>
    </ScreenFrame>
  );
}
