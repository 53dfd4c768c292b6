import { randomBytes } from 'node:crypto';
import {
  DEFAULT_PASSWORD_OPTIONS,
  drawRandomIndex,
  generatePassphrase,
  generatePassword,
} from './passwords';

it('draws each index equally often over all samples', () => {
  let sample = 0;
  const random = () => [Math.floor(sample / 256), sample++ % 256];
  const counts = Array(75).fill(0);
  while (sample < 65_475) {
    counts[drawRandomIndex(random, 75)] += 1;
  }
  expect(new Set(counts)).toEqual(new Set([873]));
});

it('rejects a sample from the biased remainder', () => {
  const random = jest
    .fn()
    .mockReturnValueOnce([255, 255])
    .mockReturnValueOnce([0, 7]);
  expect(drawRandomIndex(random, 75)).toBe(7);
});

it('includes every chosen character set', () => {
  for (let index = 0; index < 100; index++) {
    expect(
      generatePassword(randomBytes, { ...DEFAULT_PASSWORD_OPTIONS, length: 4 })
        .text,
    ).toMatch(/^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[\W_]).{4}$/);
  }
});

it('leaves out ambiguous characters on request', () => {
  expect(
    generatePassword(randomBytes, {
      ...DEFAULT_PASSWORD_OPTIONS,
      length: 2000,
      avoidsAmbiguous: true,
    }).text,
  ).not.toMatch(/[Il1O0o]/);
});

it('counts only the valid passwords as entropy', () => {
  expect(
    generatePassword(randomBytes, { ...DEFAULT_PASSWORD_OPTIONS, length: 4 })
      .entropyBits,
  ).toBeCloseTo(Math.log2(24 * 26 * 26 * 10 * 13));
});

it('joins the words of a passphrase', () => {
  expect(generatePassphrase(randomBytes, ['a', 'b', 'c', 'd'], 3, '-')).toEqual(
    { text: expect.stringMatching(/^[a-d]-[a-d]-[a-d]$/), entropyBits: 6 },
  );
});
