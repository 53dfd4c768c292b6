import { gte, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { CalendarDate } from '@/lib/dates';
import type { Database } from './database';

/** Sums `value` for each date of `dateColumn`'s table from `firstDate` on. */
export async function sumByDate(
  database: Database,
  dateColumn: SQLiteColumn,
  value: SQLiteColumn | SQL,
  firstDate: CalendarDate,
): Promise<Record<CalendarDate, number | undefined>> {
  const rows = await database
    .select({ date: dateColumn, total: sql<number>`sum(${value})` })
    .from(dateColumn.table)
    .where(gte(dateColumn, firstDate))
    .groupBy(dateColumn);
  return Object.fromEntries(rows.map(row => [row.date, row.total]));
}
