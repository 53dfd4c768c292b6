import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const journalEntries = sqliteTable(
  'journal_entries',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    createdAt: integer().notNull(),
    mood: integer().notNull(),
    text: text().notNull(),
    aiInsight: text(),
    needsHelp: integer({ mode: 'boolean' }).notNull(),
    searchText: text().notNull(),
  },
  table => [index('journal_entries_order').on(table.date, table.createdAt)],
);

export type JournalEntry = typeof journalEntries.$inferSelect;
