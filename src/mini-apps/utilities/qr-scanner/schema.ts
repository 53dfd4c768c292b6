import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const scans = sqliteTable(
  'scans',
  {
    id: text().primaryKey(),
    format: text().notNull(),
    text: text().notNull(),
    searchText: text().notNull(),
    scannedAt: integer().notNull(),
  },
  table => [index('scans_scanned_at').on(table.scannedAt)],
);

export type Scan = Omit<typeof scans.$inferSelect, 'searchText'>;
