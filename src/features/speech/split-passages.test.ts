import fc from 'fast-check';
import { splitPassages } from './split-passages';

it('splits at the ends of sentences', () => {
  expect(splitPassages('It costs 1.50. Really? 是的。好')).toEqual([
    'It costs 1.50. ',
    'Really? ',
    '是的。',
    '好',
  ]);
});

it('splits a long sentence between words', () => {
  expect(splitPassages('word '.repeat(200))[0]).toBe('word '.repeat(80));
});

it('loses no text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 1500, size: 'max' }),
      text => splitPassages(text).join('') === text,
    ),
    { seed: 1, numRuns: 50 },
  );
});
