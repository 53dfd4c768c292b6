import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

export const expenses = sqliteTable(
  'expenses',
  {
    id: text().primaryKey(),
    /** Negative for money received, which no total of spending includes. */
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    /** The amount in the ledger's currency; null until the rate of `date` is known. */
    ledgerAmountMinor: integer(),
    /** Units of the ledger's currency for one unit of `currency`, when the two differ. */
    rate: text(),
    /** The id of a built-in category or of a row in `expense_categories`. */
    category: text().notNull(),
    date: text().notNull(),
    note: text().notNull(),
    searchText: text().notNull(),
    createdAt: integer().notNull(),
    /** The values that an imported expense arrived with. */
    importKey: text(),
  },
  table => [
    index('expenses_order').on(table.date, table.createdAt, table.id),
    // Covers every total, so that none reads the table.
    index('expenses_totals').on(
      table.date,
      table.category,
      table.ledgerAmountMinor,
    ),
    index('expenses_pending')
      .on(table.date, table.currency)
      .where(sql`ledger_amount_minor is null`),
  ],
);

/** A limit holds from its month until a later row replaces it. A limit of 0 ends the budget. */
export const budgets = sqliteTable(
  'budgets',
  {
    category: text().notNull(),
    month: text().notNull(),
    limitMinor: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.category, table.month] })],
);

/** The user's own categories. */
export const expenseCategories = sqliteTable('expense_categories', {
  id: text().primaryKey(),
  name: text().notNull(),
  icon: text().notNull(),
});

/** One row, written with the first amount, so that a change of region never relabels stored money. */
export const expenseLedger = sqliteTable('expense_ledger', {
  id: integer().primaryKey(),
  currency: text().notNull(),
});

export type Expense = Omit<typeof expenses.$inferSelect, 'searchText'>;
export type Budget = typeof budgets.$inferSelect;
export type OwnCategory = typeof expenseCategories.$inferSelect;
