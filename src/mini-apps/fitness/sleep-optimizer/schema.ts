import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const sleepLogs = sqliteTable(
  'sleep_logs',
  {
    id: text().primaryKey() /** The local date of waking. */,
    date: text().notNull(),
    bedAt: integer().notNull(),
    wakeAt: integer().notNull(),
    quality: integer().notNull(),
  },
  table => [index('sleep_logs_order').on(table.date, table.wakeAt)],
);

export type SleepLog = typeof sleepLogs.$inferSelect;
