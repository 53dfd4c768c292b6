import { toDecimalText, toMinorUnits } from '@/lib/money';
import { convertAmount, roundRate } from './conversion';

it.each([
  ['19.99', 'USD', 'JPY', { JPY: '151.237' }, '3023'],
  ['25.00', 'USD', 'KWD', { KWD: '0.30745' }, '7.686'],
  ['20.15', 'USD', 'EUR', { EUR: '0.9' }, '18.14'],
  ['1000000', 'VND', 'EUR', { VND: '25410', EUR: '0.9214' }, '36.26'],
])('converts %s %s to %s', (amount, from, to, rates, expected) => {
  const result = convertAmount(toMinorUnits(amount, from), from, to, {
    base: 'USD',
    date: '2027-01-08',
    rates,
  });
  expect(toDecimalText(result, to)).toBe(expected);
});

it('returns null without a rate', () => {
  expect(convertAmount(100, 'USD', 'EUR', null)).toBeNull();
});

it('shows the significant digits of a tiny rate', () => {
  expect(roundRate('0.0000362613')).toBe('0.00003626');
});
