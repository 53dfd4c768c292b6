import fc from 'fast-check';
import sum from 'lodash-es/sum';
import { formatDecimal } from './decimal';
import {
  formatAmountInput,
  MAX_MINOR_UNITS,
  parseAmount,
  splitAmount,
  toDecimalText,
} from './money';

const SEEDED = { seed: 20270111 };
const anyAmount = fc.integer({ min: 0, max: MAX_MINOR_UNITS });
const anyCurrency = fc.constantFrom('USD', 'JPY', 'KWD');
const anyLocale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
const anyWeights = fc.array(fc.integer({ min: 1, max: 99 }), {
  minLength: 1,
  maxLength: 30,
});

describe('parseAmount', () => {
  it.each([
    ['86,40', 'de-DE', 'EUR', '86.40'],
    ['86,40', 'en-US', 'EUR', '86.40'],
    ['86.40', 'de-DE', 'EUR', '86.40'],
    ['1.234,56', 'de-DE', 'EUR', '1234.56'],
    ['1,234', 'en-US', 'USD', '1234.00'],
    ['1\u202f234,50', 'fr-FR', 'EUR', '1234.50'],
    ['1,23,456.70', 'en-IN', 'INR', '123456.70'],
    ['1’234.50', 'de-CH', 'CHF', '1234.50'],
    ['1.234', 'en-US', 'KWD', '1.234'],
  ])('reads %s in %s', (text, locale, currency, expected) => {
    expect(toDecimalText(parseAmount(text, currency, locale), currency)).toBe(
      expected,
    );
  });

  it.each(['', '4o', '-5', '1e3', '1.234', '1,2,3', '10000000000'])(
    'refuses "%s"',
    text => {
      expect(parseAmount(text, 'USD', 'en-US')).toBeNull();
    },
  );

  it('reverses formatAmountInput', () => {
    fc.assert(
      fc.property(
        anyAmount,
        anyCurrency,
        anyLocale,
        (amount, currency, locale) =>
          parseAmount(
            formatAmountInput(amount, currency, locale),
            currency,
            locale,
          ) === amount,
      ),
      SEEDED,
    );
  });

  it("reads any amount with its locale's grouping", () => {
    fc.assert(
      fc.property(
        anyAmount,
        anyCurrency,
        anyLocale,
        (amount, currency, locale) =>
          parseAmount(
            formatDecimal(toDecimalText(amount, currency), locale),
            currency,
            locale,
          ) === amount,
      ),
      SEEDED,
    );
  });

  it('returns null or whole minor units for any text', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[0-9.,' $-]{0,16}$/),
        anyLocale,
        (text, locale) =>
          Number.isSafeInteger(parseAmount(text, 'USD', locale) ?? 0),
      ),
      SEEDED,
    );
  });
});

describe('splitAmount', () => {
  it.each([
    [10_000, [1, 1, 1], [3334, 3333, 3333]],
    [10_000, [2, 2, 2, 1], [2857, 2857, 2857, 1429]],
  ])('splits %i by %j', (total, weights, expected) => {
    expect(splitAmount(total, weights)).toEqual(expected);
  });

  it('returns shares that sum to the total', () => {
    fc.assert(
      fc.property(
        anyAmount,
        anyWeights,
        (total, weights) => sum(splitAmount(total, weights)) === total,
      ),
      SEEDED,
    );
  });

  it('keeps each share within one minor unit of its exact value', () => {
    fc.assert(
      fc.property(anyAmount, anyWeights, (total, weights) =>
        splitAmount(total, weights).every(
          (share, index) =>
            Math.abs(share - (total * weights[index]) / sum(weights)) < 1,
        ),
      ),
      SEEDED,
    );
  });
});
