import { createDecipheriv, scryptSync } from 'node:crypto';
import { webCryptography as cryptography } from '../../../../dev/stand-ins/web-cryptography';
import { decryptText, encryptText } from './envelope';

const TEXT = '\ufeffGrüße 🌍\r\n ';
let envelope;
beforeAll(async () => {
  envelope = await encryptText(cryptography, TEXT, 'café');
});

function changeByte(index, getValue = value => (value + 1) % 256) {
  const bytes = Buffer.from(envelope, 'base64');
  bytes[index] = getValue(bytes[index]);
  return bytes.toString('base64');
}

it("decrypts with Node's crypto by the documented layout", () => {
  const bytes = Buffer.from(envelope, 'base64');
  const key = scryptSync('café', bytes.subarray(8, 24), 32, {
    N: 2 ** 15,
    r: 8,
    p: 1,
    maxmem: 2 ** 26,
  });
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(24, 36))
    .setAAD(bytes.subarray(0, 36))
    .setAuthTag(bytes.subarray(-16));
  expect(
    Buffer.concat([
      decipher.update(bytes.subarray(36, -16)),
      decipher.final(),
    ]).toString(),
  ).toBe(TEXT);
});

it('uses a new salt and nonce each time', async () => {
  const [first, second] = [
    envelope,
    await encryptText(cryptography, TEXT, 'café'),
  ].map(text => Buffer.from(text, 'base64'));
  expect([
    first.compare(second, 8, 24, 8, 24),
    first.compare(second, 24, 36, 24, 36),
  ]).not.toContain(0);
});

it('ignores the line breaks and quote marks of a mail client', async () => {
  expect(
    await decryptText(
      cryptography,
      envelope.replace(/.{20}/g, '> $&\r\n'),
      'café',
    ),
  ).toBe(TEXT);
});

it('accepts a decomposed passphrase', async () => {
  expect(await decryptText(cryptography, envelope, 'cafe\u0301')).toBe(TEXT);
});

it('refuses a wrong passphrase', () =>
  expect(decryptText(cryptography, envelope, 'b2')).rejects.toThrow(
    'cannot_decrypt',
  ));

it.each([0, 4, 8, 24, 36, 60])('refuses a change in byte %i', index =>
  expect(decryptText(cryptography, changeByte(index), 'café')).rejects.toThrow(
    'cannot_decrypt',
  ),
);

it.each(['', 'hello', '!!!!'])('refuses the text "%s"', text =>
  expect(decryptText(cryptography, text, 'café')).rejects.toThrow(
    'cannot_decrypt',
  ),
);

it.each([
  [5, 30],
  [5, 1],
  [6, 255],
  [7, 255],
  [7, 0],
])('refuses cost byte %i = %i before deriving a key', async (index, value) => {
  await expect(
    decryptText(
      {},
      changeByte(index, () => value),
      'café',
    ),
  ).rejects.toThrow('unsupported_cost');
});
