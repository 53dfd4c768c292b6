import { and, between, count, desc, eq, gte, lt, sql } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { matchSearchText } from '@/db/search-index';
import {
  type CalendarDate,
  type CalendarMonth,
  getMonthRange,
} from '@/lib/dates';
import { foldText } from '@/lib/text';
import { computeNextDueDate } from './schedule';
import { type Bill, bills } from './schema';

export interface BillFilter {
  paid?: boolean;
  dueFrom?: CalendarDate;
  dueBefore?: CalendarDate;
  query?: string;
}

/** The month's bills in one currency. */
export interface MonthTotal {
  currency: string;
  totalMinor: number;
  unpaidMinor: number;
  billCount: number;
  paidCount: number;
}

/** Unpaid bills, earliest first, then paid ones, latest first. A `limit` of -1 returns all. */
export function listBills(
  database: Database,
  { paid, dueFrom, dueBefore, query = '' }: BillFilter,
  limit = -1,
  offset = 0,
): Promise<Bill[]> {
  return database
    .select()
    .from(bills)
    .where(
      and(
        paid === undefined ? undefined : eq(bills.paid, paid),
        dueFrom ? gte(bills.dueDate, dueFrom) : undefined,
        dueBefore ? lt(bills.dueDate, dueBefore) : undefined,
        matchSearchText(bills.searchText, query),
      ),
    )
    .orderBy(
      bills.paid,
      sql`case when not ${bills.paid} then ${bills.dueDate} end`,
      desc(bills.dueDate),
      bills.searchText,
      bills.id,
    )
    .limit(limit)
    .offset(offset);
}

export async function hasBills(database: Database): Promise<boolean> {
  return (
    (await database.select({ id: bills.id }).from(bills).limit(1)).length > 0
  );
}

export async function getBill(
  database: Database,
  id: string,
): Promise<Bill | undefined> {
  return (await database.select().from(bills).where(eq(bills.id, id)))[0];
}

/** One total per currency, the most used first. */
export function listMonthTotals(
  database: Database,
  month: CalendarMonth,
): Promise<MonthTotal[]> {
  return database
    .select({
      currency: bills.currency,
      totalMinor: sql<number>`sum(${bills.amountMinor})`,
      unpaidMinor: sql<number>`sum(${bills.amountMinor} * (not ${bills.paid}))`,
      billCount: count(),
      paidCount: sql<number>`sum(${bills.paid})`,
    })
    .from(bills)
    .where(between(bills.dueDate, ...getMonthRange(month)))
    .groupBy(bills.currency)
    .orderBy(desc(count()));
}

export async function saveBill(database: Database, bill: Bill): Promise<void> {
  const row = { ...bill, searchText: foldText(bill.name) };
  await database
    .insert(bills)
    .values(row)
    .onConflictDoUpdate({ target: bills.id, set: row });
}

export async function deleteBill(
  database: Database,
  id: string,
): Promise<void> {
  await database.delete(bills).where(eq(bills.id, id));
}

/** Paying again changes nothing. The unique `predecessorId` allows one successor per bill. */
export function payBill(
  database: Database,
  id: string,
  successorId: string,
): Promise<void> {
  return database.transaction(async transaction => {
    const [bill] = await transaction
      .select()
      .from(bills)
      .where(and(eq(bills.id, id), eq(bills.paid, false)));
    if (!bill) {
      return;
    }
    await transaction.update(bills).set({ paid: true }).where(eq(bills.id, id));
    const dueDate = computeNextDueDate(bill);
    if (dueDate) {
      await transaction
        .insert(bills)
        .values({ ...bill, id: successorId, dueDate, predecessorId: id })
        .onConflictDoNothing();
    }
  });
}

/** Also removes the successor that the payment created, unless that is paid. */
export function reopenBill(database: Database, id: string): Promise<void> {
  return database.transaction(async transaction => {
    await transaction
      .update(bills)
      .set({ paid: false })
      .where(eq(bills.id, id));
    await transaction
      .delete(bills)
      .where(and(eq(bills.predecessorId, id), eq(bills.paid, false)));
  });
}
