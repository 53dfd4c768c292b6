import React from 'react';
import { Pressable, View } from 'react-native';
import type { PlanId } from '@/api/types';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { useManageSubscription } from '@/features/billing/use-manage-subscription';
import { useCatalogTranslate } from '@/features/catalog/locales';
import { useRootNavigation } from '@/features/catalog/routes';
import { useSession } from '@/features/session/session-slice';
import { useServices } from '@/services/services-context';
import { useTranslate } from '../locales';

interface PaywallFooterProps {
  planId: PlanId;
  canBuy: boolean;
  onContinue(): void;
}

function PrimaryAction({
  planId,
  canBuy,
  onContinue,
}: PaywallFooterProps): React.JSX.Element {
  const t = useTranslate();
  const tCatalog = useCatalogTranslate();
  const navigation = useRootNavigation();
  const manageAction = useManageSubscription();
  const { user } = useSession();
  const ownPlanId = user?.planId ?? 'free';
  const label = t('continueWith', { plan: tCatalog(`plans.${planId}`) });

  if (ownPlanId !== 'free' && (planId === 'free' || planId === ownPlanId)) {
    return <Button {...manageAction} />;
  }
  if (planId === 'free') {
    return <Button label={label} onPress={navigation.goBack} />;
  }
  return (
    <>
      {!user && (
        <Button
          label={t('startTrial')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <Button
        variant={user ? 'primary' : 'plain'}
        label={label}
        isDisabled={!canBuy}
        onPress={onContinue}
      />
    </>
  );
}

export function PaywallFooter(props: PaywallFooterProps): React.JSX.Element {
  const t = useTranslate();
  const showError = useShowError();
  const { config, sharing } = useServices();

  const renderLink = (label: string, url?: string): React.ReactNode =>
    !!url && (
      <Pressable
        role="link"
        onPress={() => sharing.openUrl(url).catch(showError)}
        className="min-h-[44px] min-w-[44px] items-center justify-center active:opacity-60"
      >
        <Text variant="caption" tone="link">
          {label}
        </Text>
      </Pressable>
    );

  return (
    <View className="-mb-2">
      <PrimaryAction {...props} />
      <View className="min-h-[44px] flex-row flex-wrap items-center justify-center gap-x-1.5">
        <Text variant="caption" weight="regular" tone="muted">
          {t('renewalNote')}
        </Text>
        {renderLink(t('terms'), config.termsUrl)}
        {renderLink(t('privacy'), config.privacyUrl)}
      </View>
    </View>
  );
}
