import Big from 'big.js';
import { parseDecimal } from '@/lib/decimal';
import { parseAmount } from '@/lib/money';
import {
  type ExtraPayments,
  type Loan,
  MAX_MONTH_COUNT,
  MAX_RATE_DECIMALS,
} from './amortization';

/** The typed text of each field. */
export interface LoanValues {
  currency: string;
  principal: string;
  rate: string;
  term: string;
  termUnit: 'years' | 'months';
  extraMonthly: string;
  lumpSum: string;
  lumpSumMonth: string;
}

export function parseRate(text: string): string | null {
  // A rate has no thousands, so its separator is the decimal mark in every locale.
  const rate = parseDecimal(text.replace('%', '').replace(',', '.'), 'en');
  return rate &&
    Big(rate).lte(100) &&
    Big(rate).round(MAX_RATE_DECIMALS).eq(rate)
    ? rate
    : null;
}

/** Returns null unless `text` is a whole number of months from 1 to `maxMonthCount`. */
export function parseMonthCount(
  text: string,
  unit: LoanValues['termUnit'],
  locale: string,
  maxMonthCount = MAX_MONTH_COUNT,
): number | null {
  const monthCount = Big(parseDecimal(text, locale) ?? 0)
    .times(unit === 'years' ? 12 : 1)
    .toNumber();
  return Number.isInteger(monthCount) &&
    monthCount >= 1 &&
    monthCount <= maxMonthCount
    ? monthCount
    : null;
}

/** Returns null while any field is invalid. */
export function parseLoanValues(
  values: LoanValues,
  locale: string,
): { loan: Loan; extra: ExtraPayments } | null {
  const [principalMinor, monthlyMinor, lumpSumMinor] = [
    values.principal,
    values.extraMonthly,
    values.lumpSum,
  ].map(text =>
    text.trim() === '' ? 0 : parseAmount(text, values.currency, locale),
  );
  const annualRatePercent = parseRate(values.rate);
  const monthCount = parseMonthCount(values.term, values.termUnit, locale);
  if (
    !principalMinor ||
    !annualRatePercent ||
    !monthCount ||
    monthlyMinor === null ||
    lumpSumMinor === null
  ) {
    return null;
  }
  const lumpSumMonth =
    lumpSumMinor > 0
      ? parseMonthCount(values.lumpSumMonth, 'months', locale, monthCount)
      : 1;
  return lumpSumMonth
    ? {
        loan: { principalMinor, annualRatePercent, monthCount },
        extra: { monthlyMinor, lumpSumMinor, lumpSumMonth },
      }
    : null;
}
