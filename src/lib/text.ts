import { Buffer } from 'buffer';
import deburr from 'lodash-es/deburr';

/** Folds case, width and accents. Marks that change a letter in other scripts, such as dakuten, stay. */
export function foldText(text: string): string {
  const unaccented = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return deburr(unaccented.normalize('NFC').toLowerCase()).replace(/ς/g, 'σ');
}

export function splitSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** True when each whitespace-separated term of `query` occurs in `text`. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitSearchTerms(query).every(term => foldedText.includes(term));
}

export function encodeUtf8(text: string): Uint8Array {
  return Buffer.from(text, 'utf8');
}

export function countUtf8Bytes(text: string): number {
  return Buffer.byteLength(text, 'utf8');
}

/** Returns null when `bytes` are not valid UTF-8. A byte order mark is kept. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const text = buffer.toString('utf8');
  return text.includes('\ufffd') && !buffer.equals(Buffer.from(text, 'utf8'))
    ? null
    : text;
}
