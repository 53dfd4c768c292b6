import partition from 'lodash-es/partition';
import React from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/AddButton';
import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { CheckButton } from '@/components/CheckButton';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { Text } from '@/components/Text';
import {
  useCurrentMiniApp,
  useOnOpen,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { useToday } from '@/services/use-today';
import { TrackerEmptyState } from '@/templates/tracker/TrackerEmptyState';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { habitApi } from '../api';
import { STREAK_COLOR } from '../colors';
import { WeekDots } from '../components/WeekDots';
import { useDeleteHabit, useSetCheckin } from '../hooks';
import { useTranslate } from '../locales';
import type { HabitScreenProps } from '../routes';
import { describeProgress, isTargetDate } from '../schedule';

export function HabitListScreen({
  navigation,
}: HabitScreenProps<'HabitList'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatDate, formatPercent } = useFormatters();
  const today = useToday();
  const exportAction = useExportAction(useCurrentMiniApp());
  const deleteHabit = useDeleteHabit();
  const setCheckin = useSetCheckin();
  const habits = habitApi.useListHabitsQuery();
  const [dueHabits, otherHabits] = partition(habits.data, habit =>
    isTargetDate(habit, today),
  );
  const doneCount = dueHabits.filter(habit =>
    habit.checkins.includes(today),
  ).length;
  const progress = dueHabits.length === 0 ? 1 : doneCount / dueHabits.length;
  const summary =
    dueHabits.length === 0
      ? t('restDay')
      : t('doneCount', { done: doneCount, total: dueHabits.length });

  const addHabit = (): void => navigation.navigate('HabitForm', {});
  useOnOpen(
    ({ recordId }) =>
      recordId && navigation.navigate('HabitDetail', { id: recordId }),
  );

  if (habits.data?.length === 0) {
    return (
      <MiniAppScreen>
        <TrackerEmptyState message={t('emptyMessage')} onAdd={addHabit} />
      </MiniAppScreen>
    );
  }

  return (
    <MiniAppScreen isScrollable={false} menu={[exportAction]}>
      <TrackerList
        query={{
          ...habits,
          data: habits.data && [...dueHabits, ...otherHabits],
        }}
        header={
          habits.data && (
            <Card className="flex-row items-center gap-4">
              <View className="flex-1">
                <Text variant="secondary" tone="muted">
                  {formatDate(today, 'full')}
                </Text>
                <Text variant="title" isNumeric>
                  {summary}
                </Text>
              </View>
              <ProgressRing
                progress={progress}
                color={STREAK_COLOR}
                size={68}
                label={summary}
              >
                <Text
                  variant="caption"
                  weight="semibold"
                  isNumeric
                  maxFontSizeMultiplier={1.2}
                >
                  {formatPercent(progress * 100)}
                </Text>
              </ProgressRing>
            </Card>
          )
        }
        getSection={habit => ({
          title: isTargetDate(habit, today) ? tCommon('today') : t('otherDays'),
        })}
        renderRow={habit => (
          <SwipeToDeleteRow
            title={habit.name}
            subtitle={describeProgress(habit, today)}
            trailing={<WeekDots habit={habit} today={today} />}
            control={
              <CheckButton
                label={habit.name}
                isChecked={habit.checkins.includes(today)}
                onChange={isChecked =>
                  setCheckin({ habitId: habit.id, date: today, isChecked })
                }
              />
            }
            onPress={() => navigation.navigate('HabitDetail', { id: habit.id })}
            onDelete={() => deleteHabit(habit)}
          />
        )}
        emptyState={<></>}
      />
      <AddButton onPress={addHabit} />
    </MiniAppScreen>
  );
}
