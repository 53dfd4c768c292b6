import { gcm } from '@noble/ciphers/aes';
import { hmac } from '@noble/hashes/hmac';
import { md5, sha1 } from '@noble/hashes/legacy';
import { scryptAsync } from '@noble/hashes/scrypt';
import { sha256, sha512 } from '@noble/hashes/sha2';
import type { Cryptography } from '@/services/cryptography';

const HASHES = { md5, sha1, sha256, sha512 };

/** Real cryptography that runs in browsers and in Node. */
export const webCryptography: Cryptography = {
  generateRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  generateUuid: () => crypto.randomUUID(),
  createHasher: (algorithm, hmacKey) =>
    hmacKey
      ? hmac.create(HASHES[algorithm], hmacKey)
      : HASHES[algorithm].create(),
  deriveScryptKey: (passphrase, salt, parameters) =>
    scryptAsync(passphrase, salt, { ...parameters, dkLen: 32 }),
  encryptGcm: (key, nonce, plaintext, associatedData) =>
    gcm(key, nonce, associatedData).encrypt(plaintext),
  decryptGcm(key, nonce, sealed, associatedData) {
    try {
      return gcm(key, nonce, associatedData).decrypt(sealed);
    } catch {
      return null;
    }
  },
};
