import times from 'lodash-es/times';
import { addDays, addMonths, getMonth } from '@/lib/dates';
import { foldText } from '@/lib/text';
import {
  budgets,
  expenseLedger,
  expenses,
} from '@/mini-apps/finance/expense-tracker/schema';
import { insertRows, type Seeder } from './seeder';

const PURCHASES = [
  ['Farmers market', 'food', 4000],
  ['Day ticket', 'transport', 1260],
  ['Running shoes', 'shopping', 8900],
  ['Bakery', 'food', 920],
  ['Cinema', 'fun', 2400],
  ['Pharmacy', 'health', 1435],
  ['Taxi', 'transport', 2150],
  ['Groceries', 'food', 6310],
  ['Desk lamp', 'home', 3499],
  ['Travel adapter', 'travel', 1490],
] as const;
const LIMITS = { food: 40_000, transport: 9500, shopping: 15_000 };

/** 100 expenses over five months, or 50,000 over ten years. Either fills the first screen. */
export const seedExpenses: Seeder = async ({
  database,
  size,
  now,
  today,
  currency,
}) => {
  const getAgeInDays = (index: number): number =>
    size === 'large'
      ? Math.floor(index / 13.7)
      : Math.floor(Math.max(index / 2, (index - 16) * 1.8));
  const rows = times(size === 'large' ? 50_000 : 100, index => {
    const [note, category, amountMinor] = PURCHASES[index % PURCHASES.length];
    return {
      id: `${size}-expense-${index}`,
      amountMinor,
      ledgerAmountMinor: amountMinor,
      currency,
      category,
      note,
      searchText: foldText(note),
      date: addDays(today, -getAgeInDays(index)),
      createdAt: now.getTime() - index,
    };
  });
  await insertRows(database, expenses, rows);
  await insertRows(database, expenseLedger, [{ id: 1, currency }]);
  const month = addMonths(getMonth(today), -3);
  await insertRows(
    database,
    budgets,
    Object.entries(LIMITS).map(([category, limitMinor]) => ({
      category,
      month,
      limitMinor,
    })),
  );
};
