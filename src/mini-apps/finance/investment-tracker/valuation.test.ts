import { createTestContext } from '../../../../dev/testing/create-test-services';
import { formatPrice } from './format';
import { listStaleSymbols } from './hooks/use-price-refresh';
import { listHoldings, saveHolding, storePrices } from './repository';
import { computePortfolio, computeValuation } from './valuation';

const HOLDING = {
  id: 'a',
  symbol: 'BTC',
  kind: 'crypto',
  quantity: '3',
  costBasisMinor: 45_000,
  currency: 'USD',
  lastPrice: '200',
  priceCurrency: 'USD',
  priceAt: 1000,
  priceCheckedAt: null,
  hasLivePrice: true,
};
const EURO_HOLDING = { ...HOLDING, currency: 'EUR', priceCurrency: 'EUR' };

it.each([
  ['0.00148673', '67250.12', 9500, { valueMinor: 9998, gainMinor: 498 }],
  ['125000000', '0.00000087', 15_000, { valueMinor: 10_875, gainMinor: -4125 }],
  ['3', null, 45_000, null],
])('values %s units at %s', (quantity, lastPrice, costBasisMinor, expected) => {
  expect(
    computeValuation(
      { ...HOLDING, quantity, lastPrice, costBasisMinor },
      'USD',
      null,
    ),
  ).toEqual(expected);
});

it.each([
  ['0.00000087', '0.00000087'],
  ['0.00148673', '0.00148673'],
  ['67250.12', '67,250.12'],
  ['319.1', '319.10'],
])('shows every digit of %s', (price, expected) => {
  expect(formatPrice(price, 'USD')).toBe(`${expected}\u00a0USD`);
});

it('converts currencies before it sums them', () => {
  const rates = { base: 'USD', date: '2027-01-08', rates: { EUR: '0.5' } };
  expect(computePortfolio([HOLDING, EURO_HOLDING], 'USD', rates)).toMatchObject(
    { valueMinor: 180_000, gainMinor: 45_000 },
  );
});

it('leaves out a holding that it cannot convert', () => {
  expect(computePortfolio([HOLDING, EURO_HOLDING], 'USD', null)).toMatchObject({
    valueMinor: 60_000,
    uncountedCount: 1,
  });
});

it.each([
  [15, []],
  [16, ['BTC/USD']],
])('after %i minutes refreshes %j', (minuteCount, expected) => {
  expect(
    listStaleSymbols([HOLDING], HOLDING.priceAt + minuteCount * 60_000),
  ).toEqual(expected);
});

it.each([
  ['takes a newer quote', {}, '9'],
  ['keeps a newer typed price', { priceAt: 3000 }, '200'],
  ['keeps a price that is not live', { hasLivePrice: false }, '200'],
  ['keeps the price of a symbol without a quote', { symbol: 'ETH' }, '200'],
])('%s', async (_name, overrides, expected) => {
  const { database } = await createTestContext();
  await saveHolding(database, { ...HOLDING, ...overrides });
  await storePrices(
    database,
    ['BTC/USD', 'ETH/USD'],
    [
      {
        symbol: 'BTC/USD',
        price: '9',
        currency: 'USD',
        at: new Date(2000).toISOString(),
      },
    ],
    4000,
  );
  expect((await listHoldings(database))[0].lastPrice).toBe(expected);
});
