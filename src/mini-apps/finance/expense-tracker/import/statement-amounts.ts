/** Amounts as banks write them: `-1.234,56`, `($32.10)`, `4.20-`, `12.00 DR`, `EUR 5,00`. */
import { isCurrency } from '@/features/rates/currencies';
import {
  type DecimalMark,
  isAmbiguousDecimal,
  parseDecimal,
} from '@/lib/decimal';
import { getMinorDigits, MAX_MINOR_UNITS } from '@/lib/money';
import { foldText } from '@/lib/text';

export type Direction = 'debit' | 'credit';

export interface AmountCell {
  /** The unsigned number with its separators. */
  digits: string;
  isNegative: boolean;
  /** From a suffix such as DR or CR. */
  direction?: Direction;
  currency?: string;
}

const AMOUNT_PATTERN = /^([^\d.,]*)([.,]?\d(?:[\d.,'’\s]*\d)?)([^\d]*)$/;
const MAX_CELL_LENGTH = 40;
const MINUS_PATTERN = /[-−–(]/;
const PUNCTUATION_PATTERN = /[-−–+()'.\s$¥]/g;
// "$" and "¥" name several currencies, so they leave the choice to the user.
const CURRENCY_BY_SYMBOL = new Map([
  ['€', 'EUR'],
  ['£', 'GBP'],
  ['₹', 'INR'],
  ['₩', 'KRW'],
  ['₺', 'TRY'],
  ['₪', 'ILS'],
  ['zł', 'PLN'],
  ['Kč', 'CZK'],
]);
const LOCALE_BY_MARK = { '.': 'en', ',': 'de' };

export function parseCurrency(text: string): string | undefined {
  const code = text.trim().toUpperCase();
  return isCurrency(code) ? code : CURRENCY_BY_SYMBOL.get(text.trim());
}

export function parseDirection(cell: string): Direction | undefined {
  const text = foldText(cell).trim();
  if (/^(debit|dr|d|dbit|s|soll|af|expense|ausgabe|withdrawal)$/.test(text)) {
    return 'debit';
  }
  return /^(credit|cr|c|crdt|h|haben|bij|income|einnahme|deposit)$/.test(text)
    ? 'credit'
    : undefined;
}

/** Returns null when `cell` holds more than a number, a sign, a currency and a direction. */
export function splitAmountCell(cell: string): AmountCell | null {
  const text = cell.normalize('NFKC').trim();
  const [, prefix, digits, suffix] =
    (text.length <= MAX_CELL_LENGTH && AMOUNT_PATTERN.exec(text)) || [];
  if (!digits) {
    return null;
  }
  const amount: AmountCell = {
    digits,
    isNegative: MINUS_PATTERN.test(prefix + suffix),
  };
  for (const word of `${prefix} ${suffix}`
    .split(PUNCTUATION_PATTERN)
    .filter(Boolean)) {
    const currency = parseCurrency(word);
    // Before the number, a letter is part of a symbol such as C$.
    const direction = suffix.includes(word) ? parseDirection(word) : undefined;
    if (!currency && !direction && !/^(kr|Fr|R|US|CA?|AU?|NZ|HK)$/.test(word)) {
      return null;
    }
    amount.currency ??= currency;
    amount.direction ??= direction;
  }
  return amount;
}

/** Returns the mark that `digits` prove, `ambiguous` for a form like 1.234, or null without a separator. */
export function inferDecimalMark(
  digits: string,
): DecimalMark | 'ambiguous' | null {
  if (isAmbiguousDecimal(digits)) {
    return 'ambiguous';
  }
  const separators = digits.match(/[.,]/g) as DecimalMark[] | null;
  if (!separators) {
    return null;
  }
  const lastSeparator = separators[separators.length - 1];
  const isGroupSeparator =
    separators.indexOf(lastSeparator) < separators.length - 1;
  const otherMark = lastSeparator === '.' ? ',' : '.';
  return isGroupSeparator ? otherMark : lastSeparator;
}

/** Returns null for a malformed number, a fraction of a minor unit, or more than MAX_MINOR_UNITS. */
export function parseMinorUnits(
  digits: string,
  mark: DecimalMark,
  currency: string,
): number | null {
  const [integer, fraction = ''] =
    parseDecimal(digits, LOCALE_BY_MARK[mark])?.split('.') ?? [];
  const digitCount = getMinorDigits(currency);
  if (!integer || /[1-9]/.test(fraction.slice(digitCount))) {
    return null;
  }
  const minorUnits = Number(
    integer + fraction.slice(0, digitCount).padEnd(digitCount, '0'),
  );
  return minorUnits > MAX_MINOR_UNITS ? null : minorUnits;
}
