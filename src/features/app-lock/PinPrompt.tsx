import React, { useState } from 'react';
import { useServices } from '@/services/services-context';
import { useTranslate } from './locales';
import { verifyPin } from './pin';
import { PinPad } from './PinPad';
import { useLockout } from './use-lockout';

interface PinPromptProps {
  pinName: string;
  message: string;
  onSuccess(): void;
}

/** Asks for an existing PIN, within its attempt limit. */
export function PinPrompt({
  pinName,
  message,
  onSuccess,
}: PinPromptProps): React.JSX.Element {
  const t = useTranslate();
  const services = useServices();
  const [attemptsLeft, setAttemptsLeft] = useState(0);
  const [lockoutSeconds, startLockout] = useLockout();

  const submitPin = async (pin: string): Promise<void> => {
    const result = await verifyPin(services, pinName, pin);
    if (result.isCorrect) {
      return onSuccess();
    }
    services.haptics.playFeedback('error');
    setAttemptsLeft(result.attemptsLeft);
    startLockout(result.lockoutMs);
  };
  const wrongPinError =
    attemptsLeft > 0 ? t('wrongPin', { count: attemptsLeft }) : undefined;
  return (
    <PinPad
      title={t('enterPin')}
      message={message}
      error={
        lockoutSeconds > 0
          ? t('lockout', { seconds: lockoutSeconds })
          : wrongPinError
      }
      isDisabled={lockoutSeconds > 0}
      onSubmit={submitPin}
    />
  );
}
