import React from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import type { MiniAppManifest } from '@/features/catalog/manifest';
import { MiniAppIcon } from '@/features/catalog/MiniAppIcon';
import { useSession } from '@/features/session/session-slice';
import { countTrialDaysLeft } from '@/features/session/user';
import { useFormatters, useLanguage } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { useTranslate } from '../locales';

function usePaywallMessage(isQuota: boolean): string | undefined {
  const t = useTranslate();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const { user } = useSession();
  const formatInstant = (instant: string): string =>
    formatDate(toCalendarDate(new Date(instant)), 'long');
  if (!user) {
    return t('trialOffer');
  }
  if (isQuota) {
    return t('quotaMessage', {
      limit: user.monthlyAiCredits ?? 0,
      date: formatInstant(user.aiCreditsResetAt),
    });
  }
  if (user.familyRenewsAt && user.planId !== 'premium') {
    return t('warnings.sharedPlan');
  }
  if (user.trialEndsAt && user.planId === 'free') {
    const isRunning = countTrialDaysLeft(user, clock.getNow()) > 0;
    return t(isRunning ? 'trialRunning' : 'trialEnded', {
      date: formatInstant(user.trialEndsAt),
    });
  }
  return undefined;
}

interface PaywallHeaderProps {
  miniApp?: MiniAppManifest;
  isQuota: boolean;
}

export function PaywallHeader({
  miniApp,
  isQuota,
}: PaywallHeaderProps): React.JSX.Element {
  const t = useTranslate();
  const language = useLanguage();
  const message = usePaywallMessage(isQuota);
  const title = miniApp
    ? t('unlock', { name: miniApp.name[language] })
    : t('title');
  return (
    <View className="items-center gap-1 pb-1">
      <View className="mb-2">
        {miniApp ? (
          <MiniAppIcon miniApp={miniApp} size={68} />
        ) : (
          <Logo size={60} />
        )}
      </View>
      <Text role="heading" variant="subtitle" className="text-center">
        {isQuota ? t('quotaTitle') : title}
      </Text>
      {!!message && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
    </View>
  );
}
