/** Streaks over calendar dates. Only target weekdays count, and today is not missed until it ends. */
import { addDays, type CalendarDate, DAY_MS } from './dates';
import { ALL_WEEKDAYS, getWeekday } from './weekdays';

export interface Streak {
  current: number;
  best: number;
}

// 1 January 1970 was a Thursday.
const EPOCH_WEEKDAY = 4;

function toEpochDay(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00Z`) / DAY_MS;
}

/** `checkins` may be unordered and repeat. Those after `today` are ignored. */
export function computeStreak(
  checkins: CalendarDate[],
  today: CalendarDate,
  targetDays: number[] = ALL_WEEKDAYS,
): Streak {
  const checkedDays = new Set(checkins.map(toEpochDay));
  const lastDay = toEpochDay(today);
  const firstDay = [...checkedDays].reduce(
    (left, right) => Math.min(left, right),
    lastDay,
  );
  let current = 0;
  let best = 0;
  for (let day = firstDay; day <= lastDay; day++) {
    if (!targetDays.includes((day + EPOCH_WEEKDAY) % 7)) {
      continue;
    }
    if (checkedDays.has(day)) {
      current++;
      best = Math.max(best, current);
    } else if (day < lastDay) {
      current = 0;
    }
  }
  return { current, best };
}

/** Returns the percentage of target days from `startDate` to `today` with a check-in, or null when none has been due. */
export function computeCompletionPercent(
  checkins: CalendarDate[],
  startDate: CalendarDate,
  today: CalendarDate,
  targetDays: number[] = ALL_WEEKDAYS,
): number | null {
  const checkedDates = new Set(checkins);
  let dueCount = 0;
  let doneCount = 0;
  for (let date = startDate; date <= today; date = addDays(date, 1)) {
    const isChecked = checkedDates.has(date);
    if (targetDays.includes(getWeekday(date)) && (isChecked || date < today)) {
      dueCount++;
      doneCount += Number(isChecked);
    }
  }
  return dueCount === 0 ? null : (doneCount / dueCount) * 100;
}
