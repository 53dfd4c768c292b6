import Big from 'big.js';
import { getMinorDigits, splitAmount } from '@/lib/money';

interface SplitRequest {
  billMinor: number;
  currency: string;
  tipPercent: number;
  /** Raises the tip until the total is a whole amount. */
  roundsUp: boolean;
  weights: number[];
}

export interface Split {
  tipMinor: number;
  totalMinor: number;
  /** Sums to `totalMinor`. */
  shares: number[];
}

export function computeSplit({
  billMinor,
  currency,
  tipPercent,
  roundsUp,
  weights,
}: SplitRequest): Split {
  const exactMinor =
    billMinor + Big(billMinor).times(tipPercent).div(100).round().toNumber();
  const stepMinor = roundsUp ? 10 ** getMinorDigits(currency) : 1;
  const totalMinor = Math.ceil(exactMinor / stepMinor) * stepMinor;
  return {
    tipMinor: totalMinor - billMinor,
    totalMinor,
    shares: splitAmount(totalMinor, weights),
  };
}
