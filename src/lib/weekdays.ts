import moment from 'moment';
import { addDays, type CalendarDate } from './dates';

/** Weekdays are numbered as `Date.getDay` does, from 0 for Sunday. */
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

// Hermes has no Intl.Locale to ask for the first day of the week.
const SUNDAY_REGION_PATTERN =
  /-(BR|CA|CO|HK|ID|IL|IN|JP|KR|MX|PH|PT|SA|SG|TH|TW|US|ZA)\b/;

export function getWeekday(date: CalendarDate): number {
  return moment.utc(date).day();
}

/** Returns the seven dates of the week that contains `date`, in the order of `locale`. */
export function listWeekDates(
  date: CalendarDate,
  locale: string,
): CalendarDate[] {
  const firstWeekday = SUNDAY_REGION_PATTERN.test(locale) ? 0 : 1;
  const dateIndex = (getWeekday(date) - firstWeekday + 7) % 7;
  return ALL_WEEKDAYS.map(index => addDays(date, index - dateIndex));
}
