import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const holdings = sqliteTable('holdings', {
  id: text().primaryKey(),
  symbol: text().notNull(),
  kind: text({ enum: ['stock', 'crypto'] }).notNull(),
  quantity: text().notNull(),
  /** The total paid, not a unit price. */
  costBasisMinor: integer().notNull(),
  currency: text().notNull(),
  lastPrice: text(),
  priceAt: integer(),
});
