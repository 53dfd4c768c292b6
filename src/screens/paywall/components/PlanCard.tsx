import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import React from 'react';
import { Pressable, View } from 'react-native';
import type { Plan } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useMiniApps } from '@/features/catalog/catalog-context';
import { useCatalogTranslate } from '@/features/catalog/locales';
import { useTrialDaysLeft } from '@/features/catalog/PlanBadge';
import { useEffectivePlanId } from '@/features/catalog/use-access';
import { useFormatters } from '@/i18n/translations';
import type { Prices } from '@/services/billing';
import { useServices } from '@/services/services-context';
import { useTranslate } from '../locales';

interface PlanCardProps {
  plan: Plan;
  prices?: Prices;
  isLoadingPrices: boolean;
  isSelected: boolean;
  isUnlocking: boolean;
  onSelect(): void;
}

function PlanPrice({
  plan,
  prices,
  isLoadingPrices,
}: Pick<
  PlanCardProps,
  'plan' | 'prices' | 'isLoadingPrices'
>): React.JSX.Element | null {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { localization } = useServices();
  const price =
    plan.id === 'free'
      ? formatMoney(0, localization.getCurrency(), true)
      : prices?.[plan.id];
  if (!price) {
    return isLoadingPrices ? (
      <View className="h-4 w-12 rounded-full bg-fill" />
    ) : null;
  }
  return (
    <View className="items-end">
      <Text weight="semibold" isNumeric>
        {price}
      </Text>
      {plan.id !== 'free' && (
        <Text variant="secondary" tone="muted">
          {t('perMonth')}
        </Text>
      )}
    </View>
  );
}

export function PlanCard({
  plan,
  prices,
  isLoadingPrices,
  isSelected,
  isUnlocking,
  onSelect,
}: PlanCardProps): React.JSX.Element {
  const t = useTranslate();
  const tCatalog = useCatalogTranslate();
  const miniApps = useMiniApps();
  const isCurrent = useEffectivePlanId() === plan.id;
  const isOnTrial = useTrialDaysLeft() > 0;
  const toolCount = miniApps.filter(({ id }) =>
    plan.miniAppIds.includes(id),
  ).length;
  const tools = t(toolCount === miniApps.length ? 'allTools' : 'tools', {
    count: toolCount,
  });
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={`flex-row items-center gap-3 rounded-card border-2 bg-card px-3.5 py-2.5 active:opacity-70 ${
        isSelected ? 'border-link' : 'border-card'
      }`}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={22}
        tone={isSelected ? 'link' : 'muted'}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semibold">{tCatalog(`plans.${plan.id}`)}</Text>
          {isCurrent && <Badge label={t(isOnTrial ? 'trial' : 'current')} />}
          {isUnlocking && <Badge tone="link" label={t('includesTool')} />}
        </View>
        <Text variant="secondary" tone="muted">
          {plan.monthlyAiCredits === null
            ? t('unlimited', { count: plan.maxFamily })
            : `${tools} · ${t('credits', { count: plan.monthlyAiCredits })}`}
        </Text>
      </View>
      <PlanPrice
        plan={plan}
        prices={prices}
        isLoadingPrices={isLoadingPrices}
      />
    </Pressable>
  );
}
