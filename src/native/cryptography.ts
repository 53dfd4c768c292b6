import { randomBytes, randomUUID } from 'react-native-quick-crypto';
import type { Cryptography } from '@/services/cryptography';

export const cryptography: Cryptography = {
  generateRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
  generateUuid: () => randomUUID(),
};
