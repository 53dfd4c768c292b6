import Check from 'lucide-react-native/icons/check';
import React from 'react';
import { View } from 'react-native';
import type { Plan } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import {
  findMinPlanId,
  getPlanRank,
  PLAN_IDS,
} from '@/features/catalog/access';
import { useMiniApps } from '@/features/catalog/catalog-context';
import { useCatalogTranslate } from '@/features/catalog/locales';
import { selectPlans } from '@/features/catalog/plans-slice';
import { useLanguage } from '@/i18n/translations';
import { useAppSelector } from '@/store/store';
import { useTranslate } from '../locales';

const MAX_NAME_COUNT = 4;

interface PlanFeaturesProps {
  plan: Plan;
}

/** What `plan` adds to the plan below it. The tools' names come from the registry. */
export function PlanFeatures({ plan }: PlanFeaturesProps): React.JSX.Element {
  const t = useTranslate();
  const tCatalog = useCatalogTranslate();
  const language = useLanguage();
  const plans = useAppSelector(selectPlans);
  const addedNames = useMiniApps()
    .filter(({ id }) => findMinPlanId(plans, id) === plan.id)
    .map(({ name }) => name[language]);
  const names = addedNames.slice(0, MAX_NAME_COUNT).join(', ');
  const lowerPlanId = PLAN_IDS[getPlanRank(plan.id) - 1];
  const features = [
    addedNames.length > MAX_NAME_COUNT
      ? t('features.moreTools', {
          names,
          count: addedNames.length - MAX_NAME_COUNT,
        })
      : names,
    plan.maxFamily > 1 && t('features.family', { count: plan.maxFamily - 1 }),
    plan.monthlyAiCredits === null
      ? t('features.unlimitedCredits')
      : t('features.credits', { count: plan.monthlyAiCredits }),
    lowerPlanId &&
      t('features.lowerPlan', { plan: tCatalog(`plans.${lowerPlanId}`) }),
  ].filter(Boolean);

  return (
    <View className="gap-2 px-2 pt-1">
      {features.map((feature, index) => (
        <View key={index} className="flex-row gap-2.5">
          <Icon icon={Check} size={19} tone="success" />
          <Text variant="label" weight="regular" className="flex-1">
            {feature}
          </Text>
        </View>
      ))}
    </View>
  );
}
