import React, { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/Toast';
import type { RootScreenProps } from '@/features/catalog/routes';
import {
  IS_ONBOARDED,
  verifySignInCode,
} from '@/features/session/session-thunks';
import { describeError } from '@/i18n/common';
import { formatClockDuration } from '@/lib/duration';
import { getErrorDetails } from '@/lib/errors';
import { useServices } from '@/services/services-context';
import { useNow } from '@/services/use-now';
import { usePreference } from '@/store/preferences';
import { useAppDispatch } from '@/store/store';
import { CODE_LENGTH, CodeInput } from './components/CodeInput';
import { useSendCode } from './hooks/use-send-code';
import { useTranslate } from './locales';

export function CodeScreen({
  navigation,
  route,
}: RootScreenProps<'Code'>): React.JSX.Element {
  const { email, resendAt } = route.params;
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const sendCode = useSendCode();
  const showToast = useShowToast();
  const [, setIsOnboarded] = usePreference(IS_ONBOARDED);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isChecking, setIsChecking] = useState(false);
  const secondsUntilResend = Math.ceil((resendAt - useNow().getTime()) / 1000);

  const showFailure = (error: unknown): void => {
    const { code: errorCode, attemptsLeft = 0 } = getErrorDetails(error);
    haptics.playFeedback('error');
    if (errorCode === 'code_incorrect') {
      setErrorMessage(t('incorrect', { count: attemptsLeft }));
    } else {
      setErrorMessage(
        errorCode === 'code_locked' || errorCode === 'code_expired'
          ? t(errorCode)
          : describeError(error),
      );
    }
  };

  const finishSignIn = (): void => {
    haptics.playFeedback('success');
    setIsOnboarded(true);
    if (navigation.getState().routes[0].name === 'SignIn') {
      navigation.reset({ routes: [{ name: 'Home' }] });
    } else {
      navigation.pop(2);
    }
  };

  const changeCode = (digits: string): void => {
    if (isChecking) {
      return;
    }
    // Typing after a complete, refused code starts a new one.
    const newCode = (
      code.length === CODE_LENGTH && digits.startsWith(code)
        ? digits.slice(CODE_LENGTH)
        : digits
    ).slice(0, CODE_LENGTH);
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === CODE_LENGTH) {
      setIsChecking(true);
      dispatch(verifySignInCode({ email, code: newCode }))
        .then(finishSignIn, showFailure)
        .finally(() => setIsChecking(false));
    }
  };

  const resendCode = async (): Promise<void> => {
    navigation.setParams({ resendAt: await sendCode(email) });
    changeCode('');
    showToast({ message: t('resent') });
  };

  return (
    <Screen>
      <View className="gap-2 px-2 pb-4 pt-2">
        <Text role="heading" variant="title">
          {t('codeTitle')}
        </Text>
        <View>
          <Text tone="muted">{t('codeSent')}</Text>
          <Text weight="semibold">{email}</Text>
        </View>
      </View>
      <View className="gap-3 px-2">
        <CodeInput
          label={t('code')}
          value={code}
          hasError={!!errorMessage}
          onChange={changeCode}
        />
        <FieldError message={errorMessage} />
        {isChecking || secondsUntilResend > 0 ? (
          <Text tone="muted" isNumeric className="py-3">
            {isChecking
              ? t('checking')
              : t('resendIn', {
                  time: formatClockDuration(secondsUntilResend),
                })}
          </Text>
        ) : (
          <View className="-ml-2 items-start">
            <Button
              variant="plain"
              label={t('resend')}
              onPress={() => resendCode().catch(showFailure)}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}
