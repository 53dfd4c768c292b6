import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const bills = sqliteTable(
  'bills',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    dueDate: text().notNull(),
    /** The day of the month that successors return to after a shorter month. */
    anchorDay: integer().notNull(),
    repeat: text({ enum: ['none', 'monthly', 'yearly'] }).notNull(),
    paid: integer({ mode: 'boolean' }).notNull(),
    predecessorId: text().unique(),
    searchText: text().notNull(),
  },
  table => [index('bills_due').on(table.paid, table.dueDate)],
);

export type Bill = Omit<typeof bills.$inferSelect, 'searchText'>;
