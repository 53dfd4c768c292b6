import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds at most one row. */
export const profiles = sqliteTable('portfolio_profile', {
  id: integer().primaryKey(),
  name: text().notNull(),
  headline: text().notNull(),
  about: text().notNull(),
  email: text().notNull(),
  link: text().notNull(),
});

export const projects = sqliteTable('portfolio_projects', {
  id: text().primaryKey(),
  title: text().notNull(),
  description: text().notNull(),
  link: text().notNull(),
  images: text({ mode: 'json' })
    .$type<{ path: string; mimeType: string }[]>()
    .notNull(),
  position: integer().notNull(),
  searchText: text().notNull(),
});

export type Profile = Omit<typeof profiles.$inferSelect, 'id'>;
