import { Buffer } from 'buffer';
import { AppError } from '@/lib/errors';
import { encodeUtf8 } from '@/lib/text';
import type { Cryptography } from '@/services/cryptography';

export const KEY_BYTES = 32;
export const SALT_BYTES = 16;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
/** log2(N), r, p and the salt. */
export const KDF_HEADER_BYTES = 3 + SALT_BYTES;

const MIN_LOG_N = 15;
const MAX_LOG_N = 17;
const BLOCK_SIZE = 8;
const MAX_PARALLELISM = 4;

/** Returns HMAC-SHA-256 of `context`: an independent key for each context. */
export function deriveSubkey(
  cryptography: Cryptography,
  key: Uint8Array,
  context: Uint8Array | string,
): Uint8Array {
  const hasher = cryptography.createHasher('sha256', key);
  hasher.update(typeof context === 'string' ? encodeUtf8(context) : context);
  return hasher.digest();
}

export function createKdfHeader(cryptography: Cryptography): Uint8Array {
  return Buffer.from([
    MIN_LOG_N,
    BLOCK_SIZE,
    1,
    ...cryptography.generateRandomBytes(SALT_BYTES),
  ]);
}

/** Rejects with `unsupported_cost`, before any work, when `kdfHeader` is outside the accepted range. */
export async function derivePassphraseKey(
  cryptography: Cryptography,
  passphrase: string,
  kdfHeader: Uint8Array,
): Promise<Uint8Array> {
  const [logN, r, p] = kdfHeader;
  if (
    logN < MIN_LOG_N ||
    logN > MAX_LOG_N ||
    r !== BLOCK_SIZE ||
    p < 1 ||
    p > MAX_PARALLELISM
  ) {
    throw new AppError('unsupported_cost');
  }
  // Keyboards differ in whether they compose accents.
  return cryptography.deriveScryptKey(
    encodeUtf8(passphrase.normalize('NFC')),
    kdfHeader.subarray(3),
    { N: 2 ** logN, r, p },
  );
}
