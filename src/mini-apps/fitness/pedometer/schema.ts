import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const stepDays = sqliteTable('step_days', {
  date: text().primaryKey(),
  steps: integer().notNull(),
  goal: integer().notNull(),
});

/** One row: the last reading of the step counter. */
export const counterReadings = sqliteTable('step_counter_readings', {
  id: integer().primaryKey(),
  counter: integer().notNull(),
  bootCount: integer().notNull().default(0),
});
