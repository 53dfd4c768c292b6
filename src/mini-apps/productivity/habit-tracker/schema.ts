import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const habits = sqliteTable('habits', {
  id: text().primaryKey(),
  name: text().notNull(),
  targetDays: text({ mode: 'json' }).$type<number[]>().notNull(),
  reminderTime: text(),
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
