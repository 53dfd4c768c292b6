import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { LocalFile } from '@/services/files';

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
    /** Describes the result's file, which is stored at `history/<id>.<extension>`. */
    storedFile: text({ mode: 'json' }).$type<
      Pick<LocalFile, 'name' | 'mimeType'>
    >(),
    /** A deleted entry stays until the next launch, so that Undo still has its file. */
    isDeleted: integer({ mode: 'boolean' }).notNull().default(false),
    searchText: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [index('history_entries_created_at').on(table.createdAt)],
);

export interface HistoryEntry
  extends Omit<
    typeof historyEntries.$inferSelect,
    'searchText' | 'storedFile' | 'isDeleted'
  > {
  /** Absent in lists. */
  file?: LocalFile;
}
