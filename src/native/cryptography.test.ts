import { webCryptography } from '../../dev/stand-ins/web-cryptography';
import { cryptography } from './cryptography';

// react-native-quick-crypto implements Node's API.
jest.mock('react-native-quick-crypto', () => ({
  ...require('node:crypto'),
  Buffer: require('node:buffer').Buffer,
}));

const KEY = new Uint8Array(32).fill(1);
const NONCE = new Uint8Array(12).fill(2);
const DATA = Uint8Array.of(3, 4, 5);

it('decrypts what an independent implementation encrypted', () => {
  expect(
    cryptography.decryptGcm(
      KEY,
      NONCE,
      webCryptography.encryptGcm(KEY, NONCE, DATA, NONCE),
      NONCE,
    ),
  ).toEqual(DATA);
});

it('returns null for other associated data', () => {
  expect(
    cryptography.decryptGcm(
      KEY,
      NONCE,
      cryptography.encryptGcm(KEY, NONCE, DATA, NONCE),
      DATA,
    ),
  ).toBeNull();
});

it('derives a key at N = 2^15', async () => {
  const parameters = { N: 2 ** 15, r: 8, p: 1 };
  expect(await cryptography.deriveScryptKey(DATA, NONCE, parameters)).toEqual(
    await webCryptography.deriveScryptKey(DATA, NONCE, parameters),
  );
});
