export interface Cryptography {
  /** From a cryptographically secure source. */
  generateRandomBytes(byteCount: number): Uint8Array;
  generateUuid(): string;
}
