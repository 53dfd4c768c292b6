import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const vitals = sqliteTable(
  'vitals',
  {
    id: text().primaryKey(),
    type: text({
      enum: ['weight', 'bp', 'heartRate', 'glucose'],
    }).notNull() /** Decimal text as entered; `120/80` for blood pressure. */,
    value: text().notNull(),
    unit: text().notNull(),
    at: integer().notNull(),
  },
  table => [index('vitals_order').on(table.type, table.at)],
);

export type Vital = typeof vitals.$inferSelect;
