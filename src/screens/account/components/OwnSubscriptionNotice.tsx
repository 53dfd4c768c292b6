import React from 'react';
import type { User } from '@/api/types';
import { Banner } from '@/components/Banner';
import { useManageSubscription } from '@/features/billing/use-manage-subscription';
import { useCatalogTranslate } from '@/features/catalog/locales';
import { useTranslate } from '../locales';

interface OwnSubscriptionNoticeProps {
  user: User;
}

/** Tells an invitee or member whose own subscription renews how to cancel it. */
export function OwnSubscriptionNotice({
  user,
}: OwnSubscriptionNoticeProps): React.JSX.Element | null {
  const t = useTranslate();
  const tCatalog = useCatalogTranslate();
  const manageAction = useManageSubscription();
  return user.planId !== 'free' && user.willRenew ? (
    <Banner
      tone="warning"
      message={t('alreadyPaying', { plan: tCatalog(`plans.${user.planId}`) })}
      action={manageAction}
    />
  ) : null;
}
