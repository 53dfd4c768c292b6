import {
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

export const focusSessions = sqliteTable('focus_sessions', {
  id: text().primaryKey(),
  date: text().notNull(),
  durationSec: integer().notNull(),
});
