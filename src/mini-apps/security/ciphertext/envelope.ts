/** Version 1 of the text envelope. docs/security.md describes the format. */
import { Buffer } from 'buffer';
import {
  createKdfHeader,
  derivePassphraseKey,
  KDF_HEADER_BYTES,
  NONCE_BYTES,
  TAG_BYTES,
} from '@/features/file-encryption/keys';
import { AppError } from '@/lib/errors';
import { encodeUtf8 } from '@/lib/text';
import type { Cryptography } from '@/services/cryptography';

const MAGIC = Buffer.from('SNDT\x01');
const NONCE_OFFSET = MAGIC.length + KDF_HEADER_BYTES;
const HEADER_BYTES = NONCE_OFFSET + NONCE_BYTES;

export async function encryptText(
  cryptography: Cryptography,
  text: string,
  passphrase: string,
): Promise<string> {
  const kdfHeader = createKdfHeader(cryptography);
  const nonce = cryptography.generateRandomBytes(NONCE_BYTES);
  const header = Buffer.from([...MAGIC, ...kdfHeader, ...nonce]);
  const key = await derivePassphraseKey(cryptography, passphrase, kdfHeader);
  return Buffer.concat([
    header,
    Buffer.from(cryptography.encryptGcm(key, nonce, encodeUtf8(text), header)),
  ]).toString('base64');
}

/** Rejects with `cannot_decrypt` or `unsupported_cost`. */
export async function decryptText(
  cryptography: Cryptography,
  envelope: string,
  passphrase: string,
): Promise<string> {
  // Mail clients wrap lines, and quote them with ">".
  const base64 = envelope.replace(/[\s>]/g, '');
  const bytes = Buffer.from(base64, 'base64');
  // Buffer skips invalid characters, so only a round trip detects them.
  if (
    bytes.toString('base64') !== base64 ||
    bytes.length < HEADER_BYTES + TAG_BYTES ||
    !MAGIC.every((byte, index) => bytes[index] === byte)
  ) {
    throw new AppError('cannot_decrypt');
  }
  const key = await derivePassphraseKey(
    cryptography,
    passphrase,
    bytes.subarray(MAGIC.length, NONCE_OFFSET),
  );
  const plaintext = cryptography.decryptGcm(
    key,
    bytes.subarray(NONCE_OFFSET, HEADER_BYTES),
    bytes.subarray(HEADER_BYTES),
    bytes.subarray(0, HEADER_BYTES),
  );
  if (!plaintext) {
    throw new AppError('cannot_decrypt');
  }
  return Buffer.from(plaintext).toString('utf8');
}
