import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** 1 is the highest. */
export type Priority = 1 | 2 | 3;
export const DEFAULT_PRIORITY: Priority = 3;

export const tasks = sqliteTable(
  'tasks',
  {
    id: text().primaryKey(),
    /** Empty for a task without a project. */
    project: text().notNull(),
    title: text().notNull(),
    /** On the wall clock: `YYYY-MM-DD`, or `YYYY-MM-DDTHH:mm`. */
    dueAt: text(),
    hasReminder: integer({ mode: 'boolean' }).notNull(),
    done: integer({ mode: 'boolean' }).notNull(),
    doneAt: integer(),
    priority: integer().$type<Priority>().notNull(),
    createdAt: integer().notNull(),
    searchText: text().notNull(),
  },
  table => [index('tasks_due').on(table.done, table.dueAt)],
);

export type Task = Omit<typeof tasks.$inferSelect, 'searchText'>;
