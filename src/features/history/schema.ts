import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const historyEntries = sqliteTable(
  'history_entries',
  {
    id: text().primaryKey(),
    miniAppId: text().notNull(),
    title: text().notNull(),
    /** The result as plain text, for Copy and Share. */
    text: text().notNull(),
    result: text({ mode: 'json' }).notNull(),
    attachmentName: text(),
    searchText: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [index('history_entries_created_at').on(table.createdAt)],
);

export type HistoryEntry = Omit<
  typeof historyEntries.$inferSelect,
  'searchText'
>;
