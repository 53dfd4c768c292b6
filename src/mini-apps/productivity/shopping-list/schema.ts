import {
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

export const shoppingLists = sqliteTable('shopping_lists', {
  id: text().primaryKey(),
  name: text().notNull(),
});

export const shoppingItems = sqliteTable('shopping_items', {
  id: text().primaryKey(),
  listId: text()
    .notNull()
    .references(() => shoppingLists.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  quantity: text().notNull(),
  isChecked: integer({ mode: 'boolean' }).notNull(),
  searchText: text().notNull(),
});
