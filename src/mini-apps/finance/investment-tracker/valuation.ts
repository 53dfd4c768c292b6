import Big from 'big.js';
import orderBy from 'lodash-es/orderBy';
import sumBy from 'lodash-es/sumBy';
import {
  convertAmount,
  convertDecimal,
  type RateCache,
} from '@/features/rates/conversion';
import { toMinorUnits } from '@/lib/money';
import type { Holding } from './schema';

export interface Valuation {
  valueMinor: number;
  gainMinor: number;
}

export interface Position extends Holding {
  /** In the holding's own currency. */
  valuation: Valuation | null;
  /** In the portfolio's currency. */
  converted: Valuation | null;
}

export interface Portfolio extends Valuation {
  currency: string;
  /** The largest first. */
  positions: Position[];
  /** The positions that the totals leave out, for lack of a price or a rate. */
  uncountedCount: number;
}

/** Returns null when the price or a rate is missing. The cost is converted at the same rate as the value. */
export function computeValuation(
  holding: Holding,
  currency: string,
  rates: RateCache | null,
): Valuation | null {
  const { quantity, lastPrice, priceCurrency, costBasisMinor } = holding;
  if (lastPrice === null || priceCurrency === null) {
    return null;
  }
  const value = convertDecimal(
    Big(quantity).times(lastPrice),
    priceCurrency,
    currency,
    rates,
  );
  const costMinor = convertAmount(
    costBasisMinor,
    holding.currency,
    currency,
    rates,
  );
  if (value === null || costMinor === null) {
    return null;
  }
  const valueMinor = toMinorUnits(value, currency);
  return { valueMinor, gainMinor: valueMinor - costMinor };
}

export function computePortfolio(
  holdings: Holding[],
  currency: string,
  rates: RateCache | null,
): Portfolio {
  const positions = holdings.map(holding => ({
    ...holding,
    valuation: computeValuation(holding, holding.currency, rates),
    converted: computeValuation(holding, currency, rates),
  }));
  const valuations = positions.flatMap(position => position.converted ?? []);
  return {
    currency,
    positions: orderBy(
      positions,
      position => position.converted?.valueMinor ?? -1,
      'desc',
    ),
    valueMinor: sumBy(valuations, 'valueMinor'),
    gainMinor: sumBy(valuations, 'gainMinor'),
    uncountedCount: positions.length - valuations.length,
  };
}
