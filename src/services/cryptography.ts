export type HashAlgorithm = 'md5' | 'sha1' | 'sha256' | 'sha512';

export interface Hasher {
  update(bytes: Uint8Array): void;
  digest(): Uint8Array;
}

export interface ScryptParameters {
  N: number;
  r: number;
  p: number;
}

export interface Cryptography {
  /** From a cryptographically secure source. */
  generateRandomBytes(byteCount: number): Uint8Array;
  generateUuid(): string;
  /** With `hmacKey`, computes an HMAC. */
  createHasher(algorithm: HashAlgorithm, hmacKey?: Uint8Array): Hasher;
  /** Returns a 32-byte key. */
  deriveScryptKey(
    passphrase: Uint8Array,
    salt: Uint8Array,
    parameters: ScryptParameters,
  ): Promise<Uint8Array>;
  /** AES-256-GCM. Returns the ciphertext followed by the 16-byte tag. */
  encryptGcm(
    key: Uint8Array,
    nonce: Uint8Array,
    plaintext: Uint8Array,
    associatedData: Uint8Array,
  ): Uint8Array;
  /** Returns null when authentication fails. */
  decryptGcm(
    key: Uint8Array,
    nonce: Uint8Array,
    sealed: Uint8Array,
    associatedData: Uint8Array,
  ): Uint8Array | null;
}
