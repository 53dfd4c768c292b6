import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

export const tasks = sqliteTable(
  'tasks',
  {
    id: text().primaryKey(),
    project: text().notNull(),
    title: text().notNull(),
    dueAt: integer(),
    done: integer({ mode: 'boolean' }).notNull(),
    priority: integer().notNull(),
    searchText: text().notNull(),
  },
  table => [index('tasks_due').on(table.done, table.dueAt)],
);
