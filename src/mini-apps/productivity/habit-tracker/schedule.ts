import { getCurrentFormatters } from '@/i18n/translations';
import { addDays, type CalendarDate } from '@/lib/dates';
import { computeCompletionPercent, computeStreak } from '@/lib/streak';
import { getWeekday, listWeekDates } from '@/lib/weekdays';
import { translate } from './locales';
import type { Habit } from './schema';

export const COMPLETION_DAY_COUNT = 30;

export function isTargetDate(habit: Habit, date: CalendarDate): boolean {
  return habit.targetDays.includes(getWeekday(date));
}

/** Days before the habit began do not count as missed. */
export function computeRecentCompletion(
  habit: Habit,
  today: CalendarDate,
): number | null {
  const [firstDate] = [habit.createdOn, ...habit.checkins.slice(0, 1)].sort();
  const [, startDate] = [
    firstDate,
    addDays(today, 1 - COMPLETION_DAY_COUNT),
  ].sort();
  return computeCompletionPercent(
    habit.checkins,
    startDate,
    today,
    habit.targetDays,
  );
}

export function describeTargetDays(habit: Habit): string {
  const { locale, formatDate } = getCurrentFormatters();
  const dates = listWeekDates(habit.createdOn, locale).filter(date =>
    isTargetDate(habit, date),
  );
  return dates.length === 7
    ? translate('everyDay')
    : dates.map(date => formatDate(date, 'weekday')).join(', ');
}

/** Returns the current streak or, without one, the target days. */
export function describeProgress(habit: Habit, today: CalendarDate): string {
  const { current } = computeStreak(habit.checkins, today, habit.targetDays);
  return current > 0
    ? translate('streak', { count: current })
    : describeTargetDays(habit);
}
