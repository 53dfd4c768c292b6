import GlassWaterIcon from 'lucide-react-native/icons/glass-water';
import React from 'react';
import { Pressable, View } from 'react-native';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Stepper } from '@/components/Stepper';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { useCurrentMiniApp } from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { formatRelativeDate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { usePreference } from '@/store/preferences';
import { GoalRing } from '@/templates/tracker/GoalRing';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { WeekChart } from '@/templates/tracker/WeekChart';
import { api } from './api';
import { formatLiters, GOAL_ML } from './goal';
import { useTranslate } from './locales';

const AMOUNTS_ML = [150, 250, 330, 500];

export function WaterTrackerScreen(): React.JSX.Element {
  const t = useTranslate();
  const { formatTime } = useFormatters();
  const { clock, cryptography, haptics } = useServices();
  const today = useToday();
  const showError = useShowError();
  const [goalMl, setGoalMl] = usePreference(GOAL_ML);
  const { data: totals = {} } = api.useSumWaterQuery(today);
  const drinks = api.useListDrinksInfiniteQuery();
  const [saveDrink] = api.useSaveDrinkMutation();
  const deleteDrink = useDeleteWithUndo(
    api.useDeleteDrinkMutation()[0],
    saveDrink,
  );
  const todayMl = totals[today] ?? 0;

  const addDrink = (amountMl: number): Promise<void> =>
    saveDrink({
      id: cryptography.generateUuid(),
      date: today,
      at: clock.getNow().getTime(),
      amountMl,
    })
      .unwrap()
      .then(() => haptics.playFeedback('success'), showError);

  const footer = (
    <View className="flex-row gap-2">
      {AMOUNTS_ML.map(amount => (
        <Pressable
          key={amount}
          role="button"
          aria-label={t('add', { amount })}
          onPress={() => addDrink(amount)}
          className="min-h-[56px] flex-1 items-center justify-center rounded-control bg-primary active:opacity-70"
        >
          <Text weight="bold" tone="white" isNumeric>
            +{amount}
          </Text>
          <Text variant="caption" tone="white">
            ml
          </Text>
        </Pressable>
      ))}
    </View>
  );

  return (
    <MiniAppScreen
      isScrollable={false}
      menu={[useExportAction(useCurrentMiniApp())]}
      footer={footer}
    >
      <TrackerList
        query={drinks}
        header={
          <>
            <GoalRing
              progress={todayMl / goalMl}
              valueText={formatLiters(todayMl)}
              goalText={t('ofGoal', { goal: formatLiters(goalMl) })}
            />
            <RowGroup>
              <ListRow
                title={t('goal')}
                control={
                  <Stepper
                    label={t('goal')}
                    value={goalMl}
                    valueText={formatLiters(goalMl)}
                    min={500}
                    max={6000}
                    step={250}
                    onChange={setGoalMl}
                  />
                }
              />
            </RowGroup>
            <WeekChart
              totals={totals}
              goal={goalMl}
              formatValue={formatLiters}
            />
          </>
        }
        getSection={({ date }) => ({ title: formatRelativeDate(date, today) })}
        renderRow={drink => (
          <SwipeToDeleteRow
            icon={GlassWaterIcon}
            title={`${drink.amountMl} ml`}
            trailing={formatTime(new Date(drink.at))}
            onDelete={() => deleteDrink(drink)}
          />
        )}
        emptyState={
          <Text tone="muted" className="py-4 text-center">
            {t('empty')}
          </Text>
        }
      />
    </MiniAppScreen>
  );
}
