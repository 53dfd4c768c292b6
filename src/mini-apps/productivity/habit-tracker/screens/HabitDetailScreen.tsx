import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import React, { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { MonthCalendar } from '@/components/charts/MonthCalendar';
import { ErrorState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { StatTiles } from '@/components/StatTiles';
import { Text } from '@/components/Text';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { type CalendarDate, getMonth, toLocalInstant } from '@/lib/dates';
import { computeStreak } from '@/lib/streak';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { habitApi } from '../api';
import { CHECKIN_COLOR, STREAK_COLOR } from '../colors';
import { useSetCheckin } from '../hooks';
import { useTranslate } from '../locales';
import type { HabitScreenProps } from '../routes';
import {
  COMPLETION_DAY_COUNT,
  computeRecentCompletion,
  describeTargetDays,
} from '../schedule';

export function HabitDetailScreen({
  navigation,
  route,
}: HabitScreenProps<'HabitDetail'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatNumber, formatPercent, formatTime } = useFormatters();
  const { haptics } = useServices();
  const today = useToday();
  const setCheckin = useSetCheckin();
  const [month, setMonth] = useState(getMonth(today));
  const { data: habits, error, refetch } = habitApi.useListHabitsQuery();
  const habit = habits?.find(({ id }) => id === route.params.id);
  const isDeleted = !!habits && !habit;

  // Waits for focus, because the form that deleted the habit closes itself first.
  useEffect(() => {
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    } else if (isDeleted) {
      return navigation.addListener('focus', () => navigation.goBack());
    }
  }, [isDeleted, navigation]);

  if (!habit) {
    return (
      <Screen>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <ListSkeleton />
        )}
      </Screen>
    );
  }

  const streak = computeStreak(habit.checkins, today, habit.targetDays);
  const completionPercent = computeRecentCompletion(habit, today);
  const isCheckedToday = habit.checkins.includes(today);
  const targetDays = describeTargetDays(habit);
  const editHabit = (): void => navigation.navigate('HabitForm', { habit });
  const toggleCheckin = (date: CalendarDate): void => {
    const isChecked = !habit.checkins.includes(date);
    haptics.playFeedback(isChecked ? 'success' : 'selection');
    setCheckin({ habitId: habit.id, date, isChecked });
  };

  return (
    <Screen
      title={habit.name}
      actions={
        <IconButton icon={Pencil} label={tCommon('edit')} onPress={editHabit} />
      }
      footer={
        <Button
          variant={isCheckedToday ? 'secondary' : 'primary'}
          icon={isCheckedToday ? undefined : Check}
          label={t(isCheckedToday ? 'undoCheckIn' : 'checkIn')}
          onPress={() => toggleCheckin(today)}
        />
      }
    >
      <Card accessible className="flex-row items-center gap-4">
        <IconTile icon={Flame} color={STREAK_COLOR} size={64} />
        <View className="flex-1">
          <Text variant="figure">
            {t('dayCount', { count: streak.current })}
          </Text>
          <Text variant="secondary" tone="muted">
            {t('currentStreak')}
          </Text>
        </View>
      </Card>
      <StatTiles
        stats={[
          { value: formatNumber(streak.best), label: t('bestStreak') },
          {
            value:
              completionPercent === null
                ? '–'
                : formatPercent(completionPercent),
            label: t('lastDays', { days: COMPLETION_DAY_COUNT }),
          },
          { value: formatNumber(habit.checkins.length), label: t('checkins') },
        ]}
      />
      <MonthCalendar
        month={month}
        today={today}
        color={STREAK_COLOR}
        dayRole="checkbox"
        getMark={date =>
          habit.checkins.includes(date) ? { color: CHECKIN_COLOR } : undefined
        }
        onChangeMonth={setMonth}
        onPressDate={toggleCheckin}
      />
      <RowGroup>
        <ListRow
          icon={habit.reminderTime ? Bell : Repeat}
          title={
            habit.reminderTime
              ? t('daysAtTime', {
                  days: targetDays,
                  time: formatTime(toLocalInstant(today, habit.reminderTime)),
                })
              : targetDays
          }
          hasChevron
          onPress={editHabit}
        />
      </RowGroup>
    </Screen>
  );
}
