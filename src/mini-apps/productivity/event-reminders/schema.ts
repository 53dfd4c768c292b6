import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const events = sqliteTable('events', {
  id: text().primaryKey(),
  title: text().notNull(),
  /** For a yearly event, its first occurrence. */
  date: text().notNull(),
  repeat: text({ enum: ['none', 'yearly'] }).notNull(),
  remindDaysBefore: integer().notNull(),
  searchText: text().notNull(),
});

export type CalendarEvent = Omit<typeof events.$inferSelect, 'searchText'>;
