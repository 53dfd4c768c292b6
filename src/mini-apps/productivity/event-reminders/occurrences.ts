import sortBy from 'lodash-es/sortBy';
import moment from 'moment';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  toLocalInstant,
} from '@/lib/dates';
import { translate } from './locales';
import type { CalendarEvent } from './schema';

export const REMINDER_TIME = '09:00';

export interface Occurrence {
  id: string;
  event: CalendarEvent;
  date: CalendarDate;
  /** Negative for a past event that does not repeat. */
  daysLeft: number;
  /** The years since the first occurrence. */
  yearCount: number;
}

function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the first date from `startDate` on, or the only date. 29 February falls on the 28th in common years. */
function getNextDate(
  { date, repeat }: CalendarEvent,
  startDate: CalendarDate,
): CalendarDate {
  if (repeat === 'none' || date >= startDate) {
    return date;
  }
  const addYears = (yearCount: number): CalendarDate =>
    moment.utc(date).add(yearCount, 'years').format('YYYY-MM-DD');
  const yearCount = getYear(startDate) - getYear(date);
  return addYears(yearCount) >= startDate
    ? addYears(yearCount)
    : addYears(yearCount + 1);
}

/** The nearest come first; past events follow, the latest first. */
export function listOccurrences(
  events: CalendarEvent[],
  today: CalendarDate,
): Occurrence[] {
  const occurrences = events.map(event => {
    const date = getNextDate(event, today);
    return {
      id: event.id,
      event,
      date,
      daysLeft: countDaysBetween(today, date),
      yearCount: getYear(date) - getYear(event.date),
    };
  });
  return sortBy(occurrences, [
    ({ daysLeft }) => daysLeft < 0,
    ({ daysLeft }) => Math.abs(daysLeft),
  ]);
}

/** Returns the first reminder after `now`, if any. */
export function getNextReminder(
  event: CalendarEvent,
  today: CalendarDate,
  now: Date,
): Date | undefined {
  const { remindDaysBefore } = event;
  return [0, 1]
    .map(dayCount =>
      getNextDate(event, addDays(today, remindDaysBefore + dayCount)),
    )
    .map(date =>
      toLocalInstant(addDays(date, -remindDaysBefore), REMINDER_TIME),
    )
    .find(instant => instant > now);
}

export function describeCountdown(daysLeft: number): string {
  if (daysLeft === 0) {
    return translate('today');
  }
  return translate(daysLeft > 0 ? 'inDays' : 'daysAgo', {
    count: Math.abs(daysLeft),
  });
}
