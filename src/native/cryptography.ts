import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  randomBytes,
  randomUUID,
  scrypt,
} from 'react-native-quick-crypto';
import type { Cryptography } from '@/services/cryptography';

const TAG_BYTES = 16;
const KEY_BYTES = 32;

export const cryptography: Cryptography = {
  generateRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
  generateUuid: () => randomUUID(),
  createHasher(algorithm, hmacKey) {
    const hash = hmacKey
      ? createHmac(algorithm, Buffer.from(hmacKey))
      : createHash(algorithm);
    return {
      update: bytes => void hash.update(Buffer.from(bytes)),
      digest: () => new Uint8Array(hash.digest()),
    };
  },
  deriveScryptKey: (passphrase, salt, { N, r, p }) =>
    new Promise((resolve, reject) => {
      // scrypt needs 128 * N * r bytes, which exceeds the default maxmem from N = 2^15.
      const options = { N, r, p, maxmem: 256 * N * r };
      scrypt(
        Buffer.from(passphrase),
        Buffer.from(salt),
        KEY_BYTES,
        options,
        (error, key) => (key ? resolve(new Uint8Array(key)) : reject(error)),
      );
    }),
  encryptGcm(key, nonce, plaintext, associatedData) {
    const cipher = createCipheriv(
      'aes-256-gcm',
      Buffer.from(key),
      Buffer.from(nonce),
    );
    cipher.setAAD(Buffer.from(associatedData));
    return new Uint8Array(
      Buffer.concat([
        cipher.update(Buffer.from(plaintext)),
        cipher.final(),
        cipher.getAuthTag(),
      ]),
    );
  },
  decryptGcm(key, nonce, sealed, associatedData) {
    if (sealed.length < TAG_BYTES) {
      return null;
    }
    const decipher = createDecipheriv(
      'aes-256-gcm',
      Buffer.from(key),
      Buffer.from(nonce),
    );
    decipher.setAAD(Buffer.from(associatedData));
    decipher.setAuthTag(Buffer.from(sealed.subarray(-TAG_BYTES)));
    try {
      return new Uint8Array(
        Buffer.concat([
          decipher.update(Buffer.from(sealed.subarray(0, -TAG_BYTES))),
          decipher.final(),
        ]),
      );
    } catch {
      return null;
    }
  },
};
