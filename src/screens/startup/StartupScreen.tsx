import DatabaseZap from 'lucide-react-native/icons/database-zap';
import React, { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { Logo } from '@/components/Logo';
import { ScreenFrame } from '@/components/Screen';
import { useCommonTranslate } from '@/i18n/common';
import { getErrorDetails } from '@/lib/errors';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';

interface StartupScreenProps {
  error: unknown;
  onRetry(): void;
}

/** Continues the splash screen, or explains why the database did not open. */
export function StartupScreen({
  error,
  onRetry,
}: StartupScreenProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { sqlDriver, clock, crashReporter } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!error) {
    return (
      <View className="flex-1 items-center justify-center bg-background">
        <Logo size={96} />
      </View>
    );
  }

  const { code } = getErrorDetails(error);
  const reason =
    code === 'database_key_missing' || code === 'database_too_new'
      ? code
      : 'unknown';
  const startFresh = (): void => {
    sqlDriver
      .archiveDatabase(String(clock.getNow().getTime()))
      .catch(crashReporter.reportError)
      .then(onRetry);
  };
  return (
    <ScreenFrame>
      <EmptyState
        icon={DatabaseZap}
        color={CATEGORY_COLORS.fitness}
        title={t('title')}
        message={t(`reasons.${reason}`)}
      >
        <Button label={tCommon('retry')} onPress={onRetry} />
        {reason !== 'database_too_new' && (
          <Button
            variant="plain"
            label={t('startFresh')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </EmptyState>
      <ConfirmSheet
        title={t('startFresh')}
        message={t('startFreshMessage')}
        confirmLabel={t('startFresh')}
        isOpen={isConfirming}
        onConfirm={startFresh}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenFrame>
  );
}
