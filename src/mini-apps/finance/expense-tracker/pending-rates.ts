/** Expenses in another currency that still lack the rate of their date. Loaded at start, so it imports no screen or string. */
import { and, desc, eq, isNull, lte } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { convertDecimal, type RateCache } from '@/features/rates/conversion';
import type { CalendarDate } from '@/lib/dates';
import { applyRate } from './ledger-amount';
import { expenseLedger, expenses } from './schema';

const IS_PENDING = isNull(expenses.ledgerAmountMinor);

/** Newest first. A future date has no rate yet and is left out. */
export function listPendingRates(
  database: Database,
  today: CalendarDate,
): Promise<{ date: CalendarDate; currency: string }[]> {
  return database
    .selectDistinct({ date: expenses.date, currency: expenses.currency })
    .from(expenses)
    .where(and(IS_PENDING, lte(expenses.date, today)))
    .orderBy(desc(expenses.date));
}

export function applyRatesOnDate(
  database: Database,
  date: CalendarDate,
  rates: RateCache,
): Promise<void> {
  return database.transaction(async transaction => {
    const [ledger] = await transaction.select().from(expenseLedger);
    const pendingExpenses = await transaction
      .select()
      .from(expenses)
      .where(and(IS_PENDING, eq(expenses.date, date)));
    for (const expense of pendingExpenses) {
      const rate = convertDecimal(1, expense.currency, ledger.currency, rates);
      if (rate) {
        await transaction
          .update(expenses)
          .set(applyRate(expense, rate.toFixed(), ledger.currency))
          .where(eq(expenses.id, expense.id));
      }
    }
  });
}
