import fc from 'fast-check';
import {
  formatOperand,
  getBareEntry,
  INITIAL_STATE,
  pressKey,
} from './calculator';

const NAMED_KEYS = { n: 'negate', d: 'delete', c: 'clear' };
const pressKeys = keys =>
  [...keys].reduce(
    (state, key) => pressKey(state, NAMED_KEYS[key] ?? key),
    INITIAL_STATE,
  );

it.each([
  ['0.1+0.2=', '0.3'],
  ['80-15%=', '68'],
  ['2+3*4-10/4=', '11.5'],
  ['10/3=*3=', '10'],
  ['200*10%=', '20'],
  ['50%=', '0.5'],
  ['10+50%*4=', '12'],
  ['1234*2=', '2,468'],
  ['5+*2=', '10'],
  ['5+=', '5'],
  ['5*n3=', '-15'],
  ['123d=', '12'],
  ['007', '7'],
  ['1..5', '1.5'],
  ['2+2=7', '7'],
  ['2/3=', '0.666666666666667'],
  ['1/3=*3=-1=', '0'],
  ['999999999*999999999=', '9.99999998e+17'],
  ['0n=', '0'],
])('%s displays %s', (keys, expected) => {
  expect(formatOperand(pressKeys(keys).entry, '.')).toBe(expected);
});

it('reports a division by zero', () => {
  expect(pressKeys('1/0=').hasError).toBe(true);
});

it('uses the decimal comma', () => {
  expect(formatOperand(pressKeys('1234.5').entry, ',')).toBe('1.234,5');
});

it.each([
  ['0123', '0123'],
  ['1+2468', ''],
  ['1234*2=', ''],
  ['2468%', ''],
  ['1+1=2468', '2468'],
])('the bare entry of %s is "%s"', (keys, expected) => {
  expect(getBareEntry(pressKeys(keys))).toBe(expected);
});

it('displays something after any sequence of keys', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...'0159.+-*/%=ndc'), {
        maxLength: 60,
        size: 'max',
      }),
      keys => {
        expect(
          formatOperand(pressKeys(keys).entry ?? { text: '0' }, '.'),
        ).toMatch(/^-?\d/);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
