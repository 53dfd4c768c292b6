import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey() /** Null for a guest's note. */,
    ownerId: text(),
    body: text().notNull(),
    tags: text({ mode: 'json' }).$type<string[]>().notNull(),
    updatedAt: integer().notNull(),
    deleted: integer({ mode: 'boolean' }).notNull(),
    isUnsent: integer({ mode: 'boolean' }).notNull(),
    searchText: text().notNull(),
  },
  table => [
    index('notes_order').on(table.ownerId, table.deleted, table.updatedAt),
  ],
);
