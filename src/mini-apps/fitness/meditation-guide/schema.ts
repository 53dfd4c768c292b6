import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PracticeId } from './practices';

export const meditationSessions = sqliteTable(
  'meditation_sessions',
  {
    id: text().primaryKey(),
    practiceId: text().$type<PracticeId>().notNull(),
    date: text().notNull(),
    startedAt:
      integer().notNull() /** Written at the start, so that a session stays right through a lock or a restart. */,
    endsAt: integer().notNull(),
    isFinished: integer({ mode: 'boolean' }).notNull(),
  },
  table => [index('meditation_sessions_order').on(table.date, table.startedAt)],
);

export type MeditationSession = typeof meditationSessions.$inferSelect;
