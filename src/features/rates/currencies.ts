/** The names are Unicode CLDR's. They are bundled because Hermes has no Intl.DisplayNames. */
import type { Language } from '@/i18n/instance';
import currencyNames from './currency-names.json';

const NAMES: Record<string, Record<Language, string> | undefined> =
  currencyNames;
const COMMON_CURRENCIES = [
  'USD',
  'EUR',
  'GBP',
  'JPY',
  'CHF',
  'CAD',
  'AUD',
  'CNY',
  'INR',
];
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** The most used first, then by code. */
export const CURRENCIES = [
  ...new Set([...COMMON_CURRENCIES, ...Object.keys(NAMES)]),
];

export function isCurrency(code: string): boolean {
  return Object.hasOwn(NAMES, code);
}

export function getCurrencyName(currency: string, language: Language): string {
  return NAMES[currency]?.[language] ?? currency;
}

/** A code starts with its region's. A currency of several countries starts with X and has no flag. */
export function getCurrencyFlag(currency: string): string | null {
  return currency.startsWith('X') || currency === 'ANG'
    ? null
    : String.fromCodePoint(
        ...[0, 1].map(
          index => currency.charCodeAt(index) + REGIONAL_INDICATOR_OFFSET,
        ),
      );
}
