/** An amount is an integer count of its currency's minor unit. */
import Big from 'big.js';
import { data as currencyRecords } from 'currency-codes';
import { formatDecimalInput, parseDecimal } from './decimal';

/** Keeps the sum of many amounts exact as a JavaScript number. */
export const MAX_MINOR_UNITS = 999_999_999_999;

const MINOR_DIGITS_BY_CURRENCY = new Map(
  currencyRecords.map(({ code, digits }) => [code, digits]),
);

export function getMinorDigits(currency: string): number {
  return MINOR_DIGITS_BY_CURRENCY.get(currency) ?? 2;
}

/** Rounds `decimal` half up to whole minor units. */
export function toMinorUnits(decimal: Big.BigSource, currency: string): number {
  return Big(decimal)
    .times(10 ** getMinorDigits(currency))
    .round()
    .toNumber();
}

/** Returns decimal text with all of the currency's digits, such as `40.00`. */
export function toDecimalText(minorUnits: number, currency: string): string {
  const digits = getMinorDigits(currency);
  return Big(minorUnits)
    .div(10 ** digits)
    .toFixed(digits);
}

/** Returns null for text that is no number, has excess decimals or exceeds MAX_MINOR_UNITS. */
export function parseAmount(
  text: string,
  currency: string,
  locale: string,
): number | null {
  const decimal = parseDecimal(
    text.replace(/^\s*\p{Sc}|\p{Sc}\s*$/u, ''),
    locale,
  );
  if (decimal === null) {
    return null;
  }
  const fraction = decimal.split('.')[1] ?? '';
  const digits = getMinorDigits(currency);
  // "1500.00" is a valid yen amount, but "1.000" dollars could mean a thousand.
  const hasExcessDigits =
    fraction.length > digits && !/^0{1,2}$/.test(fraction);
  const minorUnits = toMinorUnits(decimal, currency);
  return hasExcessDigits || minorUnits > MAX_MINOR_UNITS ? null : minorUnits;
}

/** Returns the text that a form field shows for editing; parseAmount reverses it. */
export function formatAmountInput(
  minorUnits: number,
  currency: string,
  locale: string,
): string {
  return formatDecimalInput(toDecimalText(minorUnits, currency), locale);
}

/** Splits by the largest remainder method, ties to the lowest index. `weights` are positive integers. */
export function splitAmount(totalMinor: number, weights: number[]): number[] {
  const weightSum = BigInt(weights.reduce((sum, weight) => sum + weight, 0));
  const products = weights.map(weight => BigInt(totalMinor) * BigInt(weight));
  const shares = products.map(product => Number(product / weightSum));
  const unallocatedMinor = shares.reduce(
    (rest, share) => rest - share,
    totalMinor,
  );
  products
    .map((product, index) => ({
      index,
      remainder: Number(product % weightSum),
    }))
    .sort(
      (left, right) =>
        right.remainder - left.remainder || left.index - right.index,
    )
    .slice(0, unallocatedMinor)
    .forEach(({ index }) => shares[index]++);
  return shares;
}
