import Big from 'big.js';
import type { CalendarDate } from '@/lib/dates';
import { toDecimalText, toMinorUnits } from '@/lib/money';

export interface RateCache {
  base: string;
  date: CalendarDate;
  /** Units of each currency for one unit of `base`, as decimal text. */
  rates: Record<string, string>;
}

/** Returns the unrounded `value` in `to`, or null when a rate is missing. */
export function convertDecimal(
  value: Big.BigSource,
  from: string,
  to: string,
  cache: RateCache | null,
): Big | null {
  if (from === to) {
    return Big(value);
  }
  const [fromRate, toRate] = [from, to].map(currency =>
    currency === cache?.base ? '1' : cache?.rates[currency],
  );
  return fromRate && toRate ? Big(value).times(toRate).div(fromRate) : null;
}

/** Rounds once, half up, to the minor unit of `to`. */
export function convertAmount(
  minorUnits: number,
  from: string,
  to: string,
  cache: RateCache | null,
): number | null {
  const value = convertDecimal(
    toDecimalText(minorUnits, from),
    from,
    to,
    cache,
  );
  return value && toMinorUnits(value, to);
}

/** Returns `rate` for display: four decimals, or four significant digits when it is below 0.1. */
export function roundRate(rate: Big.BigSource): string {
  return Big(rate).gte('0.1')
    ? Big(rate).toFixed(4)
    : Big(rate).prec(4).toFixed();
}
