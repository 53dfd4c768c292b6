import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Schemas } from '@/api/types';

export const meals = sqliteTable(
  'meals',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    createdAt: integer().notNull(),
    title: text().notNull(),
    items: text({ mode: 'json' }).$type<Schemas['MealItem'][]>().notNull(),
    kcal: integer().notNull(),
    protein: integer().notNull(),
    carb: integer().notNull(),
    fat: integer().notNull(),
  },
  table => [index('meals_order').on(table.date, table.createdAt)],
);

export type Meal = typeof meals.$inferSelect;
