import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row. The timer is stored as instants, so that it needs no running code. */
export const focusTimer = sqliteTable('focus_timer', {
  id: integer().primaryKey(),
  phase: text({ enum: ['work', 'shortBreak', 'longBreak'] }).notNull(),
  /** The work phases finished since the last long break. */
  roundCount: integer().notNull(),
  /** The length of the phase, once it has been started. */
  durationMs: integer(),
  /** Set while the timer runs. */
  endsAt: integer(),
  /** Set while the timer is paused. */
  remainingMs: integer(),
  workMinutes: integer().notNull(),
  shortBreakMinutes: integer().notNull(),
  longBreakMinutes: integer().notNull(),
  roundsPerCycle: integer().notNull(),
});

export const focusSessions = sqliteTable(
  'focus_sessions',
  {
    endedAt: integer().primaryKey(),
    date: text().notNull(),
    durationSec: integer().notNull(),
  },
  table => [index('focus_sessions_date').on(table.date)],
);

export type Timer = Omit<typeof focusTimer.$inferSelect, 'id'>;
export type TimerSettings = Pick<
  Timer,
  'workMinutes' | 'shortBreakMinutes' | 'longBreakMinutes' | 'roundsPerCycle'
>;
export type FocusSession = typeof focusSessions.$inferSelect;
