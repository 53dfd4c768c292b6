import React from 'react';
import type { User } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useManageSubscription } from '@/features/billing/use-manage-subscription';
import { useCatalogTranslate } from '@/features/catalog/locales';
import { useTrialDaysLeft } from '@/features/catalog/PlanBadge';
import { useRootNavigation } from '@/features/catalog/routes';
import { useFormatters } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { useTranslate } from '../locales';

interface PlanSectionProps {
  user: User;
}

export function PlanSection({ user }: PlanSectionProps): React.JSX.Element {
  const t = useTranslate();
  const tCatalog = useCatalogTranslate();
  const navigation = useRootNavigation();
  const manageAction = useManageSubscription();
  const { formatDate, formatNumber } = useFormatters();
  const isOnTrial = useTrialDaysLeft() > 0;
  const isPaying = user.planId !== 'free';
  const formatInstant = (instant: string): string =>
    formatDate(toCalendarDate(new Date(instant)));
  const used = formatNumber(user.aiCreditsUsed);

  return (
    <Section title={t('plan')}>
      <RowGroup>
        {isOnTrial && user.trialEndsAt && (
          <ListRow
            title={t('trialEnds')}
            trailing={formatInstant(user.trialEndsAt)}
          />
        )}
        {isPaying && user.renewsAt && (
          <ListRow
            title={t(user.willRenew ? 'renews' : 'ends', {
              plan: tCatalog(`plans.${user.planId}`),
            })}
            trailing={formatInstant(user.renewsAt)}
          />
        )}
        <ListRow
          title={t('creditsUsed')}
          subtitle={t('creditsReset', {
            date: formatInstant(user.aiCreditsResetAt),
          })}
          trailing={
            user.monthlyAiCredits === null
              ? t('usedOfUnlimited', { used })
              : t('usedOfLimit', {
                  used,
                  limit: formatNumber(user.monthlyAiCredits),
                })
          }
        />
        <ListRow
          title={t(isPaying ? 'changePlan' : 'seePlans')}
          hasChevron
          onPress={() => navigation.navigate('Paywall')}
        />
        {isPaying && (
          <ListRow
            title={manageAction.label}
            hasChevron
            onPress={manageAction.onPress}
          />
        )}
      </RowGroup>
    </Section>
  );
}
