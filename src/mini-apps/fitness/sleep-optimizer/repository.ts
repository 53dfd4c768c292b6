import { between } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { addDays, type CalendarDate } from '@/lib/dates';
import { type SleepLog, sleepLogs } from './schema';

/** The last 30 nights. */
export function listRecentLogs(
  database: Database,
  today: CalendarDate,
): Promise<SleepLog[]> {
  return database
    .select()
    .from(sleepLogs)
    .where(between(sleepLogs.date, addDays(today, -29), today));
}
