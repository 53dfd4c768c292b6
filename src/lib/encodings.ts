/** Text in an encoding that the user names. Hermes has no TextDecoder, which iconv-lite requires. */
import { Buffer } from 'buffer';
import codePages from './code-pages.json';
import { decodeUtf8 } from './text';

export type Encoding =
  | 'utf-8'
  | 'utf-16le'
  | 'utf-16be'
  | keyof typeof codePages;

/** Returns null when `bytes` are not text in `encoding`. */
export function decodeText(
  bytes: Uint8Array,
  encoding: Encoding,
): string | null {
  const text = decodeBytes(bytes, encoding);
  // UTF-16 and binary files can be valid in another encoding, but only with NUL characters.
  return text?.includes('\0') ? null : text;
}

function decodeBytes(bytes: Uint8Array, encoding: Encoding): string | null {
  if (encoding === 'utf-8') {
    return decodeUtf8(bytes);
  }
  const buffer = Buffer.from(bytes);
  if (encoding === 'utf-16le' || encoding === 'utf-16be') {
    return buffer.length % 2 === 0
      ? (encoding === 'utf-16be' ? buffer.swap16() : buffer).toString('utf16le')
      : null;
  }
  // A code page lists the characters of the bytes from 0x80.
  const codePage = codePages[encoding];
  return buffer
    .toString('latin1')
    .replace(
      /[\x80-\xff]/g,
      character => codePage[character.charCodeAt(0) - 0x80],
    );
}
