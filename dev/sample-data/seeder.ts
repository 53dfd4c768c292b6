import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import chunk from 'lodash-es/chunk';
import type { Database } from '@/db/database';
import type { CalendarDate } from '@/lib/dates';
import type { Services } from '@/services/services';

export interface SeedContext {
  database: Database;
  services: Services;
  /** `sample` fills the screens; `large` is for benchmarks. */
  size: 'sample' | 'large';
  now: Date;
  today: CalendarDate;
  currency: string;
}

export type Seeder = (context: SeedContext) => Promise<void>;

const ROWS_PER_STATEMENT = 500;

export async function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await database.insert(table).values(batch).onConflictDoNothing();
  }
}
