/** Calendar dates and months as text, so that no time zone can move them. */
import moment from 'moment';

/** `YYYY-MM-DD` */
export type CalendarDate = string;
/** `YYYY-MM` */
export type CalendarMonth = string;

const DATE_FORMAT = 'YYYY-MM-DD';
export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return moment(instant).format(DATE_FORMAT);
}

/** Returns the instant at which the device's wall clock shows `time` (`HH:mm`) on `date`. */
export function toLocalInstant(date: CalendarDate, time = '12:00'): Date {
  return moment(`${date}T${time}`).toDate();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(
  start: CalendarDate,
  end: CalendarDate,
): number {
  return moment.utc(end).diff(moment.utc(start), 'days');
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonths(
  month: CalendarMonth,
  monthCount: number,
): CalendarMonth {
  return moment.utc(`${month}-01`).add(monthCount, 'months').format('YYYY-MM');
}

export function getMonthRange(
  month: CalendarMonth,
): [CalendarDate, CalendarDate] {
  const firstDate = `${month}-01`;
  return [firstDate, moment.utc(firstDate).endOf('month').format(DATE_FORMAT)];
}
