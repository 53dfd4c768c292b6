/** Dates as banks write them. moment is too slow for 50,000 rows on Hermes. */
import type { CalendarDate } from '@/lib/dates';
import { foldText } from '@/lib/text';

export type DateOrder = 'dayFirst' | 'monthFirst';

// The English and German abbreviations.
const MONTH_PATTERNS = [
  'jan',
  'feb',
  'mar|mrz',
  'apr',
  'may|mai',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct|okt',
  'nov',
  'dec|dez',
].map(names => new RegExp(`^(${names})`));
const TIME_PATTERN = /[T,\s]+\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^[A-Za-z]{2,10}\.?,\s+/;
const PARTS_PATTERN =
  /^(\d{1,4}|[A-Za-zä]{3,9})(?:st|nd|rd|th)?[-./ ]+(\d{1,2}|[A-Za-zä]{3,9})(?:st|nd|rd|th)?[-./, ]+(\d{1,4})\.?$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const MAX_CELL_LENGTH = 60;
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;

function isNumeric(text: string): boolean {
  return /^\d/.test(text);
}

function buildDate(
  yearText: string,
  monthText: string,
  dayText: string,
): CalendarDate | null {
  const shortYearBase = Number(yearText) < MIN_YEAR % 100 ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? shortYearBase : 0);
  const month = isNumeric(monthText)
    ? Number(monthText)
    : MONTH_PATTERNS.findIndex(pattern => pattern.test(foldText(monthText))) +
      1;
  const day = Number(dayText);
  const isValid =
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    month >= 1 &&
    month <= 12 &&
    new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day;
  return isValid
    ? `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(
        2,
        '0',
      )}`
    : null;
}

/** `order` matters only for a numeric date that ends with its year. A time of day is ignored. */
export function parseStatementDate(
  cell: string,
  order: DateOrder,
): CalendarDate | null {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  const text = cell
    .replace(/\s+/g, ' ')
    .trim()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '');
  const [, first, second, third] =
    COMPACT_PATTERN.exec(text) ?? PARTS_PATTERN.exec(text) ?? [];
  if (!first) {
    return null;
  }
  if (/^\d{4}$/.test(first)) {
    return buildDate(first, second, third);
  }
  const isMonthFirst =
    !isNumeric(first) || (isNumeric(second) && order === 'monthFirst');
  return isMonthFirst
    ? buildDate(third, first, second)
    : buildDate(third, second, first);
}

export function isStatementDate(cell: string): boolean {
  return !!(
    parseStatementDate(cell, 'dayFirst') ??
    parseStatementDate(cell, 'monthFirst')
  );
}

/** Returns the one order in which `cell` is a date, `ambiguous` when the orders differ, or null when they agree. */
export function inferDateOrder(cell: string): DateOrder | 'ambiguous' | null {
  const dayFirstDate = parseStatementDate(cell, 'dayFirst');
  const monthFirstDate = parseStatementDate(cell, 'monthFirst');
  if (dayFirstDate === monthFirstDate) {
    return null;
  }
  if (dayFirstDate && monthFirstDate) {
    return 'ambiguous';
  }
  return dayFirstDate ? 'dayFirst' : 'monthFirst';
}
