import React, { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import {
  findMinPlanId,
  getPlanRank,
  PLAN_IDS,
} from '@/features/catalog/access';
import { useMiniApp } from '@/features/catalog/catalog-context';
import type { MiniAppManifest } from '@/features/catalog/manifest';
import { MiniAppIcon } from '@/features/catalog/MiniAppIcon';
import { selectPlans } from '@/features/catalog/plans-slice';
import {
  type RootScreenProps,
  useRootNavigation,
} from '@/features/catalog/routes';
import { useEffectivePlanId } from '@/features/catalog/use-access';
import { useSession } from '@/features/session/session-slice';
import { countTrialDaysLeft } from '@/features/session/user';
import { useFormatters, useLanguage } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/store';
import { ExportOffer } from './components/ExportOffer';
import { PlanCard } from './components/PlanCard';
import { useTranslate } from './locales';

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
  if (user.trialEndsAt && user.planId === 'free') {
    const isRunning = countTrialDaysLeft(user, clock.getNow()) > 0;
    return t(isRunning ? 'trialRunning' : 'trialEnded', {
      date: formatInstant(user.trialEndsAt),
    });
  }
  return undefined;
}

interface PaywallProps {
  miniApp?: MiniAppManifest;
  isQuota?: boolean;
}

/** Also shown in place of a locked mini-app, which appears as soon as the plan includes it. */
export function Paywall({
  miniApp,
  isQuota = false,
}: PaywallProps): React.JSX.Element {
  const t = useTranslate();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const { user } = useSession();
  const plans = useAppSelector(selectPlans);
  const nextPlanId =
    PLAN_IDS[getPlanRank(useEffectivePlanId()) + 1] ?? 'premium';
  const unlockingPlanId =
    miniApp && !isQuota ? findMinPlanId(plans, miniApp.id) : undefined;
  const [selectedPlanId, setSelectedPlanId] = useState(
    unlockingPlanId ?? nextPlanId,
  );
  const message = usePaywallMessage(isQuota);
  const title = miniApp
    ? t('unlock', { name: miniApp.name[language] })
    : t('title');

  return (
    <Screen
      leading="close"
      footer={
        user ? undefined : (
          <Button
            label={t('startTrial')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )
      }
    >
      <View className="items-center gap-1.5 pb-2">
        <View className="mb-2">
          {miniApp ? (
            <MiniAppIcon miniApp={miniApp} size={76} />
          ) : (
            <Logo size={64} />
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
      <View role="radiogroup" aria-label={t('title')} className="gap-3">
        {plans.map(plan => (
          <PlanCard
            key={plan.id}
            plan={plan}
            isSelected={plan.id === selectedPlanId}
            isUnlocking={plan.id === unlockingPlanId}
            onSelect={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
      {miniApp && !isQuota && <ExportOffer miniApp={miniApp} />}
    </Screen>
  );
}

export function PaywallScreen({
  route,
}: RootScreenProps<'Paywall'>): React.JSX.Element {
  return (
    <Paywall
      miniApp={useMiniApp(route.params?.miniAppId)}
      isQuota={route.params?.reason === 'quota'}
    />
  );
}
