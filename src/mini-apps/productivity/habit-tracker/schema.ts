import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { CalendarDate } from '@/lib/dates';

export const habits = sqliteTable('habits', {
  id: text().primaryKey(),
  name: text().notNull(),
  /** Weekdays, from 0 for Sunday. */
  targetDays: text({ mode: 'json' }).$type<number[]>().notNull(),
  /** `HH:mm` on the wall clock. */
  reminderTime: text(),
  createdOn: text().notNull(),
  searchText: text().notNull(),
});

export const habitCheckins = sqliteTable(
  'habit_checkins',
  {
    habitId: text()
      .notNull()
      .references(() => habits.id, { onDelete: 'cascade' }),
    date: text().notNull(),
  },
  table => [primaryKey({ columns: [table.habitId, table.date] })],
);

export type HabitSettings = Omit<typeof habits.$inferSelect, 'searchText'>;
/** `checkins` are in ascending order. */
export type Habit = HabitSettings & { checkins: CalendarDate[] };
