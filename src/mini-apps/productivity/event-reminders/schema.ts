import {
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

export const events = sqliteTable('events', {
  id: text().primaryKey(),
  title: text().notNull(),
  date: text().notNull(),
  repeat: text({ enum: ['none', 'yearly'] }).notNull(),
  remindDaysBefore: integer().notNull(),
  searchText: text().notNull(),
});
