import { createTestContext } from '../../../../dev/testing/create-test-services';
import { computeBudgetProgress } from './budget';
import { computeConversion } from './ledger-amount';
import { applyRatesOnDate } from './pending-rates';
import {
  getBudgetLimits,
  getLedger,
  saveBudgets,
  saveExpense,
  sumExpenses,
} from './repository';

let database;
beforeEach(async () => ({ database } = await createTestContext()));

function addExpense(date, amountMinor, currency = 'USD') {
  const values = { date, amountMinor, currency };
  return saveExpense(
    database,
    {
      ...values,
      ...computeConversion(values, {}, 'USD', null),
      id: date,
      category: 'food',
      note: '',
      createdAt: 0,
    },
    'USD',
  );
}

async function getSpentInMarch() {
  return (await sumExpenses(database, 'category', { month: '2027-03' })).food;
}

it.each([
  [
    { '2027-03-10': 2640, '2027-03-11': 3980, '2027-03-12': 3380 },
    10_000,
    10_000,
    100,
    true,
  ],
  [{ '2027-03-10': 12_050, '2027-03-11': 7850 }, 20_000, 19_900, 99, false],
  [
    { '2027-02-28': 700, '2027-03-01': 2900, '2027-04-01': 8000 },
    10_000,
    2900,
    29,
    false,
  ],
  [{ '2027-03-01': 2900, '2027-03-02': -250_000 }, 10_000, 2900, 29, false],
])(
  'measures %j against %i',
  async (amountByDate, limitMinor, spentMinor, percent, isReached) => {
    setTimeZone('America/Los_Angeles');
    await Promise.all(
      Object.entries(amountByDate).map(([date, amountMinor]) =>
        addExpense(date, amountMinor),
      ),
    );
    expect(await getSpentInMarch()).toBe(spentMinor);
    expect(computeBudgetProgress(spentMinor, limitMinor)).toEqual({
      percent,
      isReached,
    });
  },
);

it('keeps the rate of its date when later rates arrive', async () => {
  await addExpense('2027-03-04', 10_000, 'EUR');
  await addExpense('2027-03-05', 8000);
  for (const rate of ['1.0850', '1.25']) {
    await applyRatesOnDate(database, '2027-03-04', {
      base: 'EUR',
      date: '2027-03-04',
      rates: { USD: rate },
    });
  }
  expect(await getSpentInMarch()).toBe(18_850);
});

it("keeps the device's currency when the first expense is foreign", async () => {
  await addExpense('2027-03-04', 10_000, 'EUR');
  expect((await getLedger(database, 'CHF')).currency).toBe('USD');
});

it.each([
  ['2027-03-04', 21_700],
  ['2027-03-05', null],
])('converts an edit dated %s to %s', (date, expected) => {
  const stored = { currency: 'EUR', date: '2027-03-04', rate: '1.085' };
  expect(
    computeConversion(
      { amountMinor: 20_000, currency: 'EUR', date },
      stored,
      'USD',
      null,
    ).ledgerAmountMinor,
  ).toBe(expected);
});

it('keeps a typed charge exactly', () => {
  expect(
    computeConversion(
      { amountMinor: 700, currency: 'JPY', date: '2027-03-04' },
      {},
      'USD',
      461,
    ).ledgerAmountMinor,
  ).toBe(461);
});

it.each([
  ['2026-12', {}],
  ['2027-02', { food: 100 }],
  ['2027-04', { food: 200 }],
  ['2027-06', {}],
])('carries budgets over to %s', async (month, expected) => {
  const limitByMonth = { '2027-01': 100, '2027-03': 200, '2027-05': 0 };
  await saveBudgets(
    database,
    'USD',
    Object.entries(limitByMonth).map(([start, limitMinor]) => ({
      category: 'food',
      month: start,
      limitMinor,
    })),
  );
  expect(await getBudgetLimits(database, month)).toEqual(expected);
});
