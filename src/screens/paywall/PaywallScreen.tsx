import React, { useState } from 'react';
import { View } from 'react-native';
import type { PlanId } from '@/api/types';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useGetPricesQuery } from '@/features/billing/prices-api';
import {
  findMinPlanId,
  getPlanRank,
  PLAN_IDS,
} from '@/features/catalog/access';
import { useMiniApp } from '@/features/catalog/catalog-context';
import type { MiniAppManifest } from '@/features/catalog/manifest';
import { useTrialDaysLeft } from '@/features/catalog/PlanBadge';
import { selectPlans } from '@/features/catalog/plans-slice';
import type { RootScreenProps } from '@/features/catalog/routes';
import { useEffectivePlanId } from '@/features/catalog/use-access';
import { useSession } from '@/features/session/session-slice';
import { useRequireSignIn } from '@/features/session/use-require-sign-in';
import { useIsOnline } from '@/store/connectivity';
import { useAppSelector } from '@/store/store';
import { ExportOffer } from './components/ExportOffer';
import { PaymentSheet } from './components/PaymentSheet';
import { PlanCard } from './components/PlanCard';
import { PurchaseNotice } from './components/PurchaseNotice';
import { usePurchase } from './hooks/use-purchase';
import { useTranslate } from './locales';
import { PaywallFooter } from './sections/PaywallFooter';
import { PaywallHeader } from './sections/PaywallHeader';
import { PlanFeatures } from './sections/PlanFeatures';

interface PaywallProps {
  miniApp?: MiniAppManifest;
  isQuota?: boolean;
  initialPlanId?: PlanId;
  /** The server has confirmed a purchase or a restore. */
  onConfirmed?(): void;
}

/** Also shown in place of a locked mini-app, which appears as soon as the plan includes it. */
export function Paywall({
  miniApp,
  isQuota = false,
  initialPlanId,
  onConfirmed,
}: PaywallProps): React.JSX.Element {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const plans = useAppSelector(selectPlans);
  const pricesQuery = useGetPricesQuery(undefined, { skip: !isOnline });
  const purchase = usePurchase(onConfirmed);
  const nextPlanId =
    PLAN_IDS[getPlanRank(useEffectivePlanId()) + 1] ?? 'premium';
  const isGuest = !useSession().user;
  const isOnTrial = useTrialDaysLeft() > 0;
  const suggestedPlanId =
    isGuest || (isOnTrial && !isQuota) ? 'pro' : nextPlanId;
  const lockedMiniApp = isQuota ? undefined : miniApp;
  const unlockingPlanId =
    lockedMiniApp && findMinPlanId(plans, lockedMiniApp.id);
  const [selectedPlanId, setSelectedPlanId] = useState(
    initialPlanId ?? unlockingPlanId ?? suggestedPlanId,
  );
  const selectedPlan = plans.find(plan => plan.id === selectedPlanId)!;
  const price =
    selectedPlanId === 'free' ? undefined : pricesQuery.data?.[selectedPlanId];
  const isPriceMissing =
    selectedPlanId !== 'free' && !price && !pricesQuery.isFetching;
  const reloadPrices = isPriceMissing ? pricesQuery.refetch : undefined;

  return (
    <View className="flex-1">
      <View className="flex-1" aria-hidden={purchase.isSheetOpen}>
        <Screen
          leading="close"
          actions={
            <Button
              variant="plain"
              label={t('restore')}
              isBusy={purchase.isRestoring}
              isDisabled={!isOnline}
              onPress={() => requireSignIn(purchase.restorePlan)}
            />
          }
          footer={
            <>
              <PurchaseNotice
                status={
                  purchase.status ??
                  (isPriceMissing ? 'storeUnavailable' : null)
                }
                onRetry={
                  purchase.status === 'unconfirmed'
                    ? purchase.restorePlan
                    : reloadPrices
                }
              />
              <PaywallFooter
                planId={selectedPlanId}
                canBuy={isOnline && !!price}
                onContinue={() => requireSignIn(purchase.openSheet)}
              />
            </>
          }
        >
          <PaywallHeader miniApp={miniApp} isQuota={isQuota} />
          <View role="radiogroup" aria-label={t('title')} className="gap-2.5">
            {plans.map(plan => (
              <PlanCard
                key={plan.id}
                plan={plan}
                prices={pricesQuery.data}
                isLoadingPrices={pricesQuery.isFetching}
                isSelected={plan.id === selectedPlanId}
                isUnlocking={plan.id === unlockingPlanId}
                onSelect={() => setSelectedPlanId(plan.id)}
              />
            ))}
          </View>
          <PlanFeatures plan={selectedPlan} />
          {lockedMiniApp && <ExportOffer miniApp={lockedMiniApp} />}
        </Screen>
      </View>
      {purchase.isSheetOpen && selectedPlanId !== 'free' && price && (
        <PaymentSheet
          plan={selectedPlan}
          price={price}
          lockedMiniApp={lockedMiniApp}
          isBusy={purchase.isBuying}
          onConfirm={() => purchase.buyPlan(selectedPlanId)}
          onClose={purchase.closeSheet}
        />
      )}
    </View>
  );
}

export function PaywallScreen({
  route,
  navigation,
}: RootScreenProps<'Paywall'>): React.JSX.Element {
  return (
    <Paywall
      miniApp={useMiniApp(route.params?.miniAppId)}
      isQuota={route.params?.reason === 'quota'}
      initialPlanId={route.params?.planId}
      onConfirmed={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
