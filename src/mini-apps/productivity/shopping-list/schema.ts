import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const shoppingLists = sqliteTable('shopping_lists', {
  id: text().primaryKey(),
  name: text().notNull(),
  createdAt: integer().notNull(),
});

export const shoppingItems = sqliteTable(
  'shopping_items',
  {
    id: text().primaryKey(),
    listId: text()
      .notNull()
      .references(() => shoppingLists.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    /** As typed, such as `2` or `500 g`. */
    quantity: text().notNull(),
    isChecked: integer({ mode: 'boolean' }).notNull(),
    createdAt: integer().notNull(),
    searchText: text().notNull(),
  },
  table => [index('shopping_items_list').on(table.listId)],
);

/** Every name that was added. It outlives the items and feeds the suggestions. */
export const shoppingProducts = sqliteTable('shopping_products', {
  searchText: text().primaryKey(),
  name: text().notNull(),
  useCount: integer().notNull(),
});

export type ShoppingList = typeof shoppingLists.$inferSelect;
export type ShoppingItem = Omit<
  typeof shoppingItems.$inferSelect,
  'searchText'
>;
export type ItemEntry = Pick<ShoppingItem, 'name' | 'quantity'>;
