import Big from 'big.js';
import { toDecimalText, toMinorUnits } from '@/lib/money';
import type { Expense } from './schema';

type Conversion = Pick<Expense, 'rate' | 'ledgerAmountMinor'>;
type Amount = Pick<Expense, 'amountMinor' | 'currency'>;

export function applyRate(
  { amountMinor, currency }: Amount,
  rate: string,
  ledgerCurrency: string,
): Conversion {
  return {
    rate,
    ledgerAmountMinor: toMinorUnits(
      Big(toDecimalText(amountMinor, currency)).times(rate),
      ledgerCurrency,
    ),
  };
}

/** An edit keeps the stored rate while the currency and the date stay. `chargedMinor` is a typed, unsigned ledger amount. */
export function computeConversion(
  edited: Amount & Pick<Expense, 'date'>,
  stored: Partial<Expense>,
  ledgerCurrency: string,
  chargedMinor: number | null,
): Conversion {
  if (edited.currency === ledgerCurrency) {
    return { rate: null, ledgerAmountMinor: edited.amountMinor };
  }
  if (chargedMinor) {
    const rate = Big(toDecimalText(chargedMinor, ledgerCurrency))
      .div(toDecimalText(edited.amountMinor, edited.currency))
      .abs();
    return applyRate(edited, rate.toFixed(), ledgerCurrency);
  }
  return stored.rate &&
    stored.currency === edited.currency &&
    stored.date === edited.date
    ? applyRate(edited, stored.rate, ledgerCurrency)
    : { rate: null, ledgerAmountMinor: null };
}
