/** Locale-bound formatters. Creating an Intl object is slow on Hermes, so each is made once. */
import memoize from 'lodash-es/memoize';
import type { CalendarDate, CalendarMonth } from './dates';
import { getMinorDigits, toDecimalText } from './money';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long' },
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const MONTH_STYLES = {
  short: { month: 'short' },
  long: { month: 'long' },
  withYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Formatters {
  locale: string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** `percent` is on the scale of 0 to 100. */
  formatPercent(percent: number, maximumFractionDigits?: number): string;
  /** With `isCompact`, a whole amount has no decimals. */
  formatMoney(
    minorUnits: number,
    currency: string,
    isCompact?: boolean,
  ): string;
  formatBytes(byteCount: number): string;
  formatDate(date: CalendarDate, style?: keyof typeof DATE_STYLES): string;
  formatMonth(month: CalendarMonth, style?: keyof typeof MONTH_STYLES): string;
  formatTime(instant: Date): string;
}

export const getFormatters = memoize((locale: string): Formatters => {
  const getNumberFormat = memoize(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(locale, options),
    JSON.stringify,
  );
  const getDateFormat = memoize(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
    JSON.stringify,
  );
  const formatNumber = (value: number, maximumFractionDigits = 0): string =>
    getNumberFormat({ maximumFractionDigits }).format(value);

  return {
    locale,
    formatNumber,
    formatPercent: (percent, maximumFractionDigits = 0) =>
      getNumberFormat({ style: 'percent', maximumFractionDigits }).format(
        percent / 100,
      ),
    formatMoney(minorUnits, currency, isCompact = false) {
      const value = Number(toDecimalText(minorUnits, currency));
      const digits =
        isCompact && Number.isInteger(value) ? 0 : getMinorDigits(currency);
      return getNumberFormat({
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }).format(value);
    },
    formatBytes(byteCount) {
      const units = ['B', 'KB', 'MB', 'GB'];
      const exponent = Math.min(3, Math.floor(Math.log2(byteCount || 1) / 10));
      return `${formatNumber(byteCount / 1024 ** exponent, 1)} ${
        units[exponent]
      }`;
    },
    formatDate: (date, style = 'medium') =>
      getDateFormat(DATE_STYLES[style]).format(new Date(`${date}T00:00:00Z`)),
    formatMonth: (month, style = 'withYear') =>
      getDateFormat(MONTH_STYLES[style]).format(
        new Date(`${month}-01T00:00:00Z`),
      ),
    // Shifted by hand, because a cached Intl object would keep the time zone of its creation.
    formatTime: instant =>
      getDateFormat({ hour: 'numeric', minute: '2-digit' }).format(
        instant.getTime() - instant.getTimezoneOffset() * 60_000,
      ),
  };
});
