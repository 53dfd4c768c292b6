import mean from 'lodash-es/mean';
import sortBy from 'lodash-es/sortBy';
import sum from 'lodash-es/sum';
import moment from 'moment';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
  toLocalInstant,
} from '@/lib/dates';
import type { Preference } from '@/store/preferences';
import type { SleepLog } from './schema';

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 1440;
const FALL_ASLEEP_MINUTES = 15;
const MIN_NIGHTS_FOR_SUGGESTION = 3;

export const SLEEP_SETTINGS: Preference<{
  goalMinutes: number;
  hasReminder: boolean;
}> = {
  key: 'sleep-optimizer.settings',
  defaultValue: { goalMinutes: 480, hasReminder: false },
};

type Night = Pick<SleepLog, 'bedAt' | 'wakeAt' | 'date'>;

/** Times are `HH:mm`. A sleep belongs to the date on which it ended. */
export function buildNight(
  wakeDate: CalendarDate,
  bedTime: string,
  wakeTime: string,
): Night {
  const bedDate = bedTime < wakeTime ? wakeDate : addDays(wakeDate, -1);
  return {
    date: wakeDate,
    bedAt: toLocalInstant(bedDate, bedTime).getTime(),
    wakeAt: toLocalInstant(wakeDate, wakeTime).getTime(),
  };
}

export function countMinutes({ bedAt, wakeAt }: Night): number {
  return Math.round((wakeAt - bedAt) / MINUTE_MS);
}

export function formatMinutes(minutes: number): string {
  const total = Math.round(minutes);
  return total < 60
    ? `${total} min`
    : `${Math.floor(total / 60)} h ${String(total % 60).padStart(2, '0')}`;
}

/** Wall-clock minutes from midnight of the night's date; negative on the evening before. */
function getClockMinutes(instant: number, date: CalendarDate): number {
  const time = moment(instant);
  return (
    time.hours() * 60 +
    time.minutes() +
    countDaysBetween(date, toCalendarDate(time.toDate())) * MINUTES_PER_DAY
  );
}

function groupByDate(logs: Night[]): Night[][] {
  return [...new Set(logs.map(log => log.date))].map(date =>
    sortBy(
      logs.filter(log => log.date === date),
      log => -countMinutes(log),
    ),
  );
}

export interface SleepStats {
  minutesByDate: Record<CalendarDate, number>;
  averageMinutes: number;
  /** The mean distance of a bedtime from the usual one. */
  bedtimeSpreadMinutes: number;
  debtMinutes: number;
}

/** Naps add to their date's total but not to its bedtime. Nights that were not logged do not count. */
export function computeSleepStats(
  logs: Night[],
  goalMinutes: number,
): SleepStats {
  const days = groupByDate(logs);
  const totals = days.map(sleeps => sum(sleeps.map(countMinutes)));
  const bedtimes = days.map(([longest]) =>
    getClockMinutes(longest.bedAt, longest.date),
  );
  return {
    minutesByDate: Object.fromEntries(
      days.map(([{ date }], index) => [date, totals[index]]),
    ),
    averageMinutes: mean(totals) || 0,
    bedtimeSpreadMinutes:
      mean(bedtimes.map(bedtime => Math.abs(bedtime - mean(bedtimes)))) || 0,
    debtMinutes: Math.max(0, goalMinutes * days.length - sum(totals)),
  };
}

/** Returns `HH:mm`: the goal, and time to fall asleep, before the median waking time. */
export function suggestBedtime(
  logs: Night[],
  goalMinutes: number,
): string | undefined {
  const wakeTimes = sortBy(
    groupByDate(logs).map(([longest]) =>
      getClockMinutes(longest.wakeAt, longest.date),
    ),
  );
  if (wakeTimes.length < MIN_NIGHTS_FOR_SUGGESTION) {
    return undefined;
  }
  const minutes =
    wakeTimes[Math.floor(wakeTimes.length / 2)] -
    goalMinutes -
    FALL_ASLEEP_MINUTES;
  return moment
    .utc(0)
    .add(Math.round(minutes / 5) * 5, 'minutes')
    .format('HH:mm');
}
