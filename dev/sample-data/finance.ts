import times from 'lodash-es/times';
import { addDays } from '@/lib/dates';
import { foldText } from '@/lib/text';
import { getDayOfMonth } from '@/mini-apps/finance/bill-reminders/schedule';
import { bills } from '@/mini-apps/finance/bill-reminders/schema';
import {
  holdings,
  portfolioSnapshots,
} from '@/mini-apps/finance/investment-tracker/schema';
import { insertRows, type Seeder } from './seeder';

// Name, amount, days until due, repeat, paid.
const BILLS = [
  ['Electricity', 8420, -2, 'monthly', false],
  ['Phone', 2999, 0, 'monthly', false],
  ['Internet', 4500, 6, 'monthly', false],
  ['Car insurance', 61_200, 38, 'yearly', false],
  ['Dentist', 12_000, -4, 'none', true],
  ['Boiler service', 14_500, -7, 'none', true],
] as const;

// Symbol, kind, quantity, cost basis, price.
const HOLDINGS = [
  ['VTI', 'stock', '42', 1_142_210, '319.1'],
  ['BTC', 'crypto', '0.08125', 628_002, '94650.12'],
  ['NKE', 'stock', '50', 351_400, '64.52'],
] as const;
const WEEK_COUNT = 52;

export const seedBills: Seeder = ({ database, today, currency }) =>
  insertRows(
    database,
    bills,
    BILLS.map(([name, amountMinor, dayCount, repeat, paid], index) => {
      const dueDate = addDays(today, dayCount);
      return {
        id: `bill-${index}`,
        name,
        amountMinor,
        currency,
        dueDate,
        anchorDay: getDayOfMonth(dueDate),
        repeat,
        paid,
        searchText: foldText(name),
      };
    }),
  );

export const seedHoldings: Seeder = async ({ database, now, today }) => {
  await insertRows(
    database,
    holdings,
    HOLDINGS.map(([symbol, kind, quantity, costBasisMinor, lastPrice]) => ({
      id: `holding-${symbol}`,
      symbol,
      kind,
      quantity,
      costBasisMinor,
      currency: 'USD',
      lastPrice,
      priceCurrency: 'USD',
      priceAt: now.getTime() - 3 * 60_000,
      hasLivePrice: true,
      searchText: foldText(symbol),
    })),
  );
  await insertRows(
    database,
    portfolioSnapshots,
    times(WEEK_COUNT, index => ({
      date: addDays(today, -7 * (index + 1)),
      valueMinor: Math.round(
        2_420_000 -
          index * 7000 +
          22_000 * Math.sin(index * 0.7) +
          9000 * Math.sin(index * 2.3),
      ),
      currency: 'USD',
    })),
  );
};
