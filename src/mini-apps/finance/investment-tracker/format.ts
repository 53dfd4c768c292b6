import { getCurrentFormatters } from '@/i18n/translations';
import { formatDecimal } from '@/lib/decimal';
import { getMinorDigits } from '@/lib/money';
import { translate } from './locales';

export function formatGain(gainMinor: number, currency: string): string {
  return (
    (gainMinor < 0 ? '−' : '+') +
    getCurrentFormatters().formatMoney(Math.abs(gainMinor), currency)
  );
}

/** Keeps every digit of `price`, and shows at least those of the currency's minor unit. */
export function formatPrice(price: string, currency: string): string {
  const [integer, fraction = ''] = price.split('.');
  return `${formatDecimal(
    `${integer}.${fraction.padEnd(getMinorDigits(currency), '0')}`,
    getCurrentFormatters().locale,
  )}\u00a0${currency}`;
}

export function formatAge(ageMs: number): string {
  const minuteCount = Math.floor(ageMs / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount >= 24) {
    return translate('daysAgo', { count: Math.floor(hourCount / 24) });
  }
  if (hourCount >= 1) {
    return translate('hoursAgo', { count: hourCount });
  }
  return minuteCount >= 1
    ? translate('minutesAgo', { count: minuteCount })
    : translate('justNow');
}
