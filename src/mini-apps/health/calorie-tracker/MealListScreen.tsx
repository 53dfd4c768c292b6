import React from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/AddButton';
import { Card, RowGroup } from '@/components/Card';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { ListRow } from '@/components/ListRow';
import { Stepper } from '@/components/Stepper';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { Text } from '@/components/Text';
import { useCurrentMiniApp } from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { formatRelativeDate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { useToday } from '@/services/use-today';
import { usePreference } from '@/store/preferences';
import { GoalRing } from '@/templates/tracker/GoalRing';
import { TrackerEmptyState } from '@/templates/tracker/TrackerEmptyState';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { WeekChart } from '@/templates/tracker/WeekChart';
import { api } from './api';
import { useTranslate } from './locales';
import { KCAL_GOAL, MACROS, sumNutrition } from './nutrition';
import type { MealScreenProps } from './routes';

function DaySummary(): React.JSX.Element {
  const t = useTranslate();
  const { formatNumber } = useFormatters();
  const today = useToday();
  const [goal, setGoal] = usePreference(KCAL_GOAL);
  const { data: summary } = api.useGetMealSummaryQuery(today);
  const eaten = summary?.today ?? sumNutrition([]);
  return (
    <>
      <GoalRing
        progress={eaten.kcal / goal}
        valueText={formatNumber(eaten.kcal)}
        goalText={t('ofGoal', { goal: formatNumber(goal) })}
      />
      <Card className="flex-row gap-4">
        {MACROS.map(({ name, gramsPerKcal, color }) => (
          <View key={name} className="flex-1 gap-1.5">
            <Text variant="label" numberOfLines={1}>
              {t(`macros.${name}`)}
            </Text>
            <ProgressBar
              percent={(eaten[name] * 100) / (goal * gramsPerKcal)}
              color={color}
              label={t(`macros.${name}`)}
            />
            <Text variant="secondary" tone="muted" isNumeric>
              {eaten[name]} / {Math.round(goal * gramsPerKcal)} g
            </Text>
          </View>
        ))}
      </Card>
      <WeekChart
        totals={summary?.kcalByDate ?? {}}
        formatValue={kcal => `${formatNumber(kcal)} kcal`}
      />
      <RowGroup>
        <ListRow
          title={t('goal')}
          control={
            <Stepper
              label={t('goal')}
              value={goal}
              valueText={formatNumber(goal)}
              min={1200}
              max={5000}
              step={50}
              onChange={setGoal}
            />
          }
        />
      </RowGroup>
    </>
  );
}

export function MealListScreen({
  navigation,
}: MealScreenProps<'MealList'>): React.JSX.Element {
  const t = useTranslate();
  const { formatNumber } = useFormatters();
  const today = useToday();
  const meals = api.useListMealsInfiniteQuery();
  const deleteMeal = useDeleteWithUndo(
    api.useDeleteMealMutation()[0],
    api.useSaveMealMutation()[0],
  );
  const hasMeals = !!meals.data?.pages[0].length;
  const addMeal = (): void => navigation.navigate('MealForm', {});
  return (
    <MiniAppScreen
      isScrollable={false}
      menu={[useExportAction(useCurrentMiniApp())]}
    >
      <TrackerList
        query={meals}
        header={hasMeals && <DaySummary />}
        getSection={({ date }) => ({ title: formatRelativeDate(date, today) })}
        renderRow={meal => (
          <SwipeToDeleteRow
            title={meal.title}
            trailing={`${formatNumber(meal.kcal)} kcal`}
            onPress={() => navigation.navigate('MealForm', { meal })}
            onDelete={() => deleteMeal(meal)}
          />
        )}
        emptyState={<TrackerEmptyState message={t('empty')} onAdd={addMeal} />}
      />
      {hasMeals && <AddButton onPress={addMeal} />}
    </MiniAppScreen>
  );
}
