/** Reads numbers as people type them. */
import memoize from 'lodash-es/memoize';

const GROUP_ONLY_PATTERN = /[\s'’]/g;
// Western (1,234,567) or Indian (12,34,567) grouping, with `_` for the separator.
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}(_\d{2,3})*_\d{3})$/;
// Arabic-Indic, Persian and Devanagari keypads.
const NON_LATIN_DIGIT_PATTERN = /[٠-٩۰-۹०-९]/g;
const ZERO_CODE_POINTS = [0x966, 0x6f0, 0x660];

export type DecimalMark = '.' | ',';

export const getDecimalMark = memoize(
  (locale: string): DecimalMark =>
    (1.5).toLocaleString(locale).includes(',') ? ',' : '.',
);

/** True for a form like "1,234", whose separator could be a decimal mark or a group separator. */
export function isAmbiguousDecimal(text: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
}

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  return String(codePoint - ZERO_CODE_POINTS.find(zero => zero <= codePoint)!);
}

function findDecimalMarkIndex(text: string, locale: string): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text[index];
  if (index === -1 || text.indexOf(mark) !== index) {
    return -1;
  }
  return isAmbiguousDecimal(text) && mark !== getDecimalMark(locale)
    ? -1
    : index;
}

/** Returns unsigned decimal text such as `1234.5`, or null when `input` is not a number. */
export function parseDecimal(input: string, locale: string): string | null {
  const text = input
    .normalize('NFKC')
    .trim()
    .replace(NON_LATIN_DIGIT_PATTERN, convertDigit)
    .replace('٫', '.')
    .replace(GROUP_ONLY_PATTERN, '_');
  const markIndex = findDecimalMarkIndex(text, locale);
  const integerPart = markIndex === -1 ? text : text.slice(0, markIndex);
  const fraction = markIndex === -1 ? '' : text.slice(markIndex + 1);
  const groups = integerPart.replace(/[.,]/g, '_');
  if (
    !/\d/.test(text) ||
    !INTEGER_PATTERN.test(groups) ||
    !/^\d*$/.test(fraction)
  ) {
    return null;
  }
  const integer = groups.replace(/_/g, '').replace(/^0+/, '') || '0';
  return fraction ? `${integer}.${fraction}` : integer;
}

/** Returns the text that a form field shows for editing; parseDecimal reverses it. */
export function formatDecimalInput(decimal: string, locale: string): string {
  return decimal.replace('.', getDecimalMark(locale));
}

/** Groups unsigned decimal text and keeps all of its digits, which Intl.NumberFormat would round. */
export function formatDecimal(decimal: string, locale: string): string {
  const [integer, fraction] = decimal.split('.');
  const groupedInteger = Number.isSafeInteger(Number(integer))
    ? Number(integer).toLocaleString(locale)
    : integer;
  return fraction
    ? groupedInteger + getDecimalMark(locale) + fraction
    : groupedInteger;
}
