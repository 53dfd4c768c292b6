import type { Cryptography } from '@/services/cryptography';

/** On the Web Crypto API, which browsers and Node both have. */
export const webCryptography: Cryptography = {
  generateRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  generateUuid: () => crypto.randomUUID(),
};
