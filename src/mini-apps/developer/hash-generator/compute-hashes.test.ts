import { createHash, createHmac } from 'node:crypto';
import {
  createTestFile,
  createTestServices,
} from '../../../../dev/testing/create-test-services';
import { computeHashes, findMatchingDigest } from './compute-hashes';

const listHex = async (source, key = '') =>
  (await computeHashes(createTestServices(), source, key)).map(
    ({ hex }) => hex,
  );

it.each([
  [
    'Müller',
    'e35bc0a78f1c870124dfc1bbbd23721f',
    'cd2562f4b5ecc3e02e669737fde72b4ca6f2039f',
    'a78429899bb825ce667d25d92e2cde488f8a7d6871bb2be7365601cad6b0a8f2',
  ],
  [
    '日本😀\n',
    'aab499577d6a643ba6ca9ec8832cebb4',
    '859f6484915fc5a73f72f03139a74a4dd986271b',
    '05f69f255f952c8ce6ae63699158ed70de132ef5153617c45187a2a3ea072673',
  ],
])('hashes %j as UTF-8', async (text, ...expected) => {
  expect(await listHex(text)).toEqual([
    ...expected,
    createHash('sha512').update(text).digest('hex'),
  ]);
});

it('computes the HMAC of a file that spans several chunks', async () => {
  const file = createTestFile('data.bin', Buffer.alloc(1_200_000, 'abcdefg'));
  expect((await listHex(file, 'clé'))[2]).toBe(
    createHmac('sha256', 'clé').update(file.bytes).digest('hex'),
  );
});

it.each(['AB12CD  file.iso\n', 'sha256:ab12cd', 'AB:12:CD'])(
  'matches the expected hash %j',
  text => {
    expect(
      findMatchingDigest([{ algorithm: 'sha256', hex: 'ab12cd' }], text)
        ?.algorithm,
    ).toBe('sha256');
  },
);
