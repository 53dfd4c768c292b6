import { decode, encode } from 'base-64';
import { Buffer } from 'buffer';
import type { Steps } from './batches';

// Divisible by 3 and by 4, so that no group of bytes or characters spans two chunks.
const CHUNK_LENGTH = 48 * 1024;

/** The URL-safe alphabet is written without padding. */
export function* encodeBase64(
  bytes: Uint8Array,
  isUrlSafe = false,
): Steps<string> {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    text += encode(
      Buffer.from(bytes.subarray(offset, offset + CHUNK_LENGTH)).toString(
        'latin1',
      ),
    );
    yield offset / bytes.length;
  }
  return isUrlSafe
    ? text.replace(/\+/g, '-').replace(/\//g, '_').replace(/[=]/g, '')
    : text;
}

/** Takes either alphabet, with or without padding, line breaks or a `data:` prefix. Returns null for anything else. */
export function* decodeBase64(input: string): Steps<Uint8Array | null> {
  const text = input
    .replace(/\s+/g, '')
    .replace(/^data:[^,]*;base64,|==?$/g, '')
    .replace(/-/g, '+')
    .replace(/_/g, '/');
  if (/[^A-Za-z0-9+/]/.test(text) || text.length % 4 === 1) {
    return null;
  }
  const chunks: Buffer[] = [];
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    chunks.push(
      Buffer.from(decode(text.slice(offset, offset + CHUNK_LENGTH)), 'latin1'),
    );
    yield offset / text.length;
  }
  return Buffer.concat(chunks);
}
