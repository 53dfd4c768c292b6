import JsBarcode from 'jsbarcode';
import { addQuietZone, encodeGridPng } from '@/lib/codes/module-grid';
import { drawDigits } from './digit-font';

export const BARCODE_FORMATS = ['CODE128', 'EAN13', 'EAN8', 'UPC'] as const;
export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];

export const FORMAT_NAMES = {
  CODE128: 'Code 128',
  EAN13: 'EAN-13',
  EAN8: 'EAN-8',
  UPC: 'UPC-A',
};
/** Without the check digit. */
export const DIGIT_COUNTS = { EAN13: 12, EAN8: 7, UPC: 11 };
export const MAX_CODE_128_LENGTH = 48;
const QUIET_ZONE_MODULES = 11;

export type BarcodeInput =
  | { value: string }
  | {
      error:
        | 'notAscii'
        | 'tooLong'
        | 'notDigits'
        | 'wrongLength'
        | 'wrongCheckDigit';
      count?: number;
    };

/** GS1 weights are 3, 1, 3 and so on, from the right. */
export function appendCheckDigit(digits: string): string {
  const sum = [...digits]
    .reverse()
    .reduce(
      (total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3),
      0,
    );
  return digits + ((10 - (sum % 10)) % 10);
}

/** Adds a missing check digit. A wrong one is an error, because it means that some digit was mistyped. */
export function parseBarcodeInput(
  format: BarcodeFormat,
  text: string,
): BarcodeInput {
  if (format === 'CODE128') {
    if (text.length > MAX_CODE_128_LENGTH) {
      return { error: 'tooLong', count: MAX_CODE_128_LENGTH };
    }
    return /^[ -~]+$/.test(text) ? { value: text } : { error: 'notAscii' };
  }
  const digits = text.replace(/[\s-]/g, '');
  const count = DIGIT_COUNTS[format];
  if (/\D/.test(digits)) {
    return { error: 'notDigits' };
  }
  if (digits.length !== count && digits.length !== count + 1) {
    return { error: 'wrongLength', count };
  }
  const value = appendCheckDigit(digits.slice(0, count));
  return value.startsWith(digits)
    ? { value }
    : { error: 'wrongCheckDigit', count: Number(value[count]) };
}

/** Returns one character per module; `1` is a bar. */
export function encodeBars(format: BarcodeFormat, value: string): string {
  // Given a plain object, JsBarcode fills in its `encodings` instead of drawing.
  const target = { encodings: [] as { data: string }[] };
  JsBarcode(target, value, { format, flat: true });
  return target.encodings.map(({ data }) => data).join('');
}

export function createBarcodePng(
  format: BarcodeFormat,
  value: string,
): Uint8Array {
  const bars = encodeBars(format, value);
  const caption = format === 'CODE128' ? [] : drawDigits(value, bars.length);
  return encodeGridPng(
    addQuietZone([...Array(55).fill(bars), ...caption], QUIET_ZONE_MODULES, 6),
    bars.length > 200 ? 4 : 8,
  );
}
