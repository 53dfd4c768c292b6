import sortBy from 'lodash-es/sortBy';
import Sun from 'lucide-react-native/icons/sun';
import React from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { canOpenMiniApp } from '@/features/catalog/access';
import { selectPlans } from '@/features/catalog/plans-slice';
import type { RootScreenProps } from '@/features/catalog/routes';
import { useEffectivePlanId } from '@/features/catalog/use-access';
import { useListTodayEntriesQuery } from '@/features/today/today-api';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { useToday } from '@/services/use-today';
import { useAppSelector } from '@/store/store';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { GoalCard, TodayRow } from './components/TodayEntryViews';
import { useTranslate } from './locales';

const ROW_SECTIONS = ['due', 'habits', 'overview'] as const;

export function TodayScreen({
  navigation,
}: RootScreenProps<'Today'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatDate } = useFormatters();
  const today = useToday();
  const plans = useAppSelector(selectPlans);
  const planId = useEffectivePlanId();
  const entries = useListTodayEntriesQuery(today).data?.filter(entry =>
    canOpenMiniApp(plans, planId, entry.miniAppId),
  );
  const goals = entries?.filter(entry => entry.section === 'goals') ?? [];

  return (
    <Screen title={tCommon('today')}>
      <Text variant="title">{formatDate(today, 'full')}</Text>
      {!entries && <ListSkeleton />}
      {entries?.length === 0 && (
        <EmptyState
          icon={Sun}
          color={CATEGORY_COLORS.learning}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        >
          <Button
            label={t('browse')}
            onPress={() => navigation.popTo('Home')}
          />
        </EmptyState>
      )}
      {goals.length > 0 && (
        <View className="flex-row flex-wrap gap-3">
          {goals.map(entry => (
            <GoalCard key={`${entry.miniAppId}/${entry.id}`} entry={entry} />
          ))}
        </View>
      )}
      {ROW_SECTIONS.map(section => {
        const rows = sortBy(
          entries?.filter(entry => entry.section === section),
          entry => !entry.isOverdue,
        );
        const done = rows.filter(
          ({ action }) => action?.type === 'checkbox' && action.isChecked,
        ).length;
        return (
          rows.length > 0 && (
            <Section
              key={section}
              title={t(`sections.${section}`)}
              trailing={
                section === 'habits' &&
                t('doneCount', { done, total: rows.length })
              }
            >
              <RowGroup>
                {rows.map(entry => (
                  <TodayRow
                    key={`${entry.miniAppId}/${entry.id}`}
                    entry={entry}
                  />
                ))}
              </RowGroup>
            </Section>
          )
        );
      })}
    </Screen>
  );
}
