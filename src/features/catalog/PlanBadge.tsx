import React from 'react';
import { Badge } from '@/components/Badge';
import { useServices } from '@/services/services-context';
import { useSession } from '../session/session-slice';
import { countTrialDaysLeft } from '../session/user';
import { useCatalogTranslate } from './locales';
import { useEffectivePlanId } from './use-access';

/** Returns the days left while the trial is what grants the user's plan, otherwise 0. */
export function useTrialDaysLeft(): number {
  const { clock } = useServices();
  const { user } = useSession();
  const planId = useEffectivePlanId();
  return planId === 'pro' && user?.planId !== 'pro'
    ? countTrialDaysLeft(user, clock.getNow())
    : 0;
}

export function PlanBadge(): React.JSX.Element {
  const t = useCatalogTranslate();
  const { user } = useSession();
  const planId = useEffectivePlanId();
  const trialDaysLeft = useTrialDaysLeft();
  if (trialDaysLeft > 0) {
    return (
      <Badge tone="success" label={t('trial', { count: trialDaysLeft })} />
    );
  }
  return (
    <Badge
      tone={planId === 'free' ? 'muted' : 'link'}
      label={t(user ? `plans.${planId}` : 'guest')}
    />
  );
}
