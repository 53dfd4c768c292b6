import React, { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useShowToast } from '@/components/Toast';
import { useCommonTranslate } from '@/i18n/common';
import { useServices } from '@/services/services-context';
import { useIsForeground } from '@/services/use-is-foreground';
import type { Dependencies } from '@/store/dependencies';
import { useTranslate } from './locales';
import { NewPinPad } from './NewPinPad';
import { APP_PIN, hasPin, savePin } from './pin';
import { PinPrompt } from './PinPrompt';
import { useUnlockedQuery } from './use-unlocked-query';

interface LockScreenProps {
  title: string;
  onUnlock(): void;
  onBack?(): void;
}

async function loadUnlockMethods({
  services,
}: Dependencies): Promise<{ hasAppPin: boolean; hasBiometrics: boolean }> {
  return {
    hasAppPin: await hasPin(services, APP_PIN),
    hasBiometrics: await services.deviceAuthentication.hasBiometrics(),
  };
}

/** Authenticates by biometrics or the app PIN. The PIN is always set first, so a changed fingerprint locks nobody out. */
export function LockScreen({
  title,
  onUnlock,
  onBack,
}: LockScreenProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const services = useServices();
  const showToast = useShowToast();
  const isForeground = useIsForeground();
  const { data: methods, error, refetch } = useUnlockedQuery(loadUnlockMethods);
  const [hasPrompted, setHasPrompted] = useState(false);
  const [isResetting, setIsResetting] = useState(false);

  const promptBiometrics = async (): Promise<void> => {
    setHasPrompted(true);
    if (
      await services.deviceAuthentication.authenticate({
        reason: t('unlockNamed', { name: title }),
        cancelLabel: t('usePin'),
        allowsDeviceCredential: false,
      })
    ) {
      onUnlock();
    }
  };
  const startReset = async (): Promise<void> => {
    if (
      await services.deviceAuthentication.authenticate({
        reason: t('resetReason'),
        cancelLabel: tCommon('cancel'),
        allowsDeviceCredential: true,
      })
    ) {
      setIsResetting(true);
    } else {
      showToast({ message: t('resetFailed') });
    }
  };

  const shouldPrompt =
    !!methods?.hasAppPin &&
    methods.hasBiometrics &&
    isForeground &&
    !hasPrompted;
  const promptAutomatically = useEffectEvent(promptBiometrics);
  useEffect(() => {
    if (shouldPrompt) {
      promptAutomatically();
    }
  }, [shouldPrompt]);
  useEffect(() => {
    if (!isForeground) {
      setIsResetting(false);
    }
  }, [isForeground]);

  return (
    <Screen title={title} onBack={onBack}>
      {!!error && <ErrorState error={error} onRetry={refetch} />}
      {methods && (!methods.hasAppPin || isResetting) && (
        <NewPinPad
          message={t('choosePinHint')}
          onConfirm={pin => savePin(services, APP_PIN, pin).then(onUnlock)}
        />
      )}
      {methods?.hasAppPin && !isResetting && (
        <>
          <PinPrompt
            pinName={APP_PIN}
            message={t('enterPinHint', { name: title })}
            onSuccess={onUnlock}
          />
          <View className="flex-row flex-wrap justify-center gap-x-6">
            {methods.hasBiometrics && (
              <Button
                variant="inline"
                label={t('useBiometrics')}
                onPress={promptBiometrics}
              />
            )}
            <Button
              variant="inline"
              label={t('forgotPin')}
              onPress={startReset}
            />
          </View>
        </>
      )}
    </Screen>
  );
}
