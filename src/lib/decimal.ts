/** Reads numbers as people type them. */

const GROUP_ONLY_PATTERN = /[\s'’]/g;
// Western (1,234,567) or Indian (12,34,567) grouping, with `_` for the separator.
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}(_\d{2,3})*_\d{3})$/;
// Arabic-Indic, Persian and Devanagari keypads.
const NON_LATIN_DIGIT_PATTERN = /[٠-٩۰-۹०-९]/g;
const ZERO_CODE_POINTS = [0x966, 0x6f0, 0x660];

export function getDecimalMark(locale: string): '.' | ',' {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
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
  // Only a form like "1,234" could be either; the locale decides.
  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  return isAmbiguous && mark !== getDecimalMark(locale) ? -1 : index;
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
