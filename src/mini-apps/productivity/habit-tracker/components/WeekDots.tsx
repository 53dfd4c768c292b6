import React from 'react';
import { View } from 'react-native';
import { addDays, type CalendarDate } from '@/lib/dates';
import { STREAK_COLOR } from '../colors';
import { isTargetDate } from '../schedule';
import type { Habit } from '../schema';

interface WeekDotsProps {
  habit: Habit;
  today: CalendarDate;
}

/** The six days before today. Decorative: the row's subtitle states the streak. */
export function WeekDots({ habit, today }: WeekDotsProps): React.JSX.Element {
  const dates = [-6, -5, -4, -3, -2, -1].map(dayCount =>
    addDays(today, dayCount),
  );
  return (
    <View aria-hidden className="-mr-3 flex-row items-center gap-1">
      {dates.map(date =>
        habit.checkins.includes(date) ? (
          <View
            key={date}
            className="h-5 w-2 rounded-full"
            style={{ backgroundColor: STREAK_COLOR }}
          />
        ) : (
          <View
            key={date}
            className={`w-2 rounded-full bg-fill ${
              isTargetDate(habit, date) ? 'h-5' : 'h-2'
            }`}
          />
        ),
      )}
    </View>
  );
}
