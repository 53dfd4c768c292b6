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
  /** The currency of `lastPrice`, which is the exchange's and can differ from `currency`. */
  priceCurrency: text(),
  priceAt: integer(),
  /** When the server was last asked. A closed market keeps `priceAt` old. */
  priceCheckedAt: integer(),
  hasLivePrice: integer({ mode: 'boolean' }).notNull(),
  searchText: text().notNull(),
});

/** The last total that the user saw on each date. */
export const portfolioSnapshots = sqliteTable('portfolio_snapshots', {
  date: text().primaryKey(),
  valueMinor: integer().notNull(),
  currency: text().notNull(),
});

export type Holding = Omit<typeof holdings.$inferSelect, 'searchText'>;
export type PortfolioSnapshot = typeof portfolioSnapshots.$inferSelect;
