import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const drinks = sqliteTable(
  'drinks',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    at: integer().notNull(),
    amountMl: integer().notNull(),
  },
  table => [index('drinks_order').on(table.date, table.at)],
);

export type Drink = typeof drinks.$inferSelect;
