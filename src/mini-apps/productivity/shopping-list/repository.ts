import { and, desc, eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { matchSearchText } from '@/db/search-index';
import { foldText } from '@/lib/text';
import type { Services } from '@/services/services';
import { mergeQuantities } from './item-text';
import {
  type ItemEntry,
  type ShoppingItem,
  shoppingItems,
  type ShoppingList,
  shoppingLists,
  shoppingProducts,
} from './schema';

const MAX_SUGGESTIONS = 12;

export interface ListWithItems extends ShoppingList {
  /** Those still to buy come first, the newest on top. */
  items: ShoppingItem[];
}

export async function listShoppingLists(
  database: Database,
  query = '',
): Promise<ListWithItems[]> {
  const lists = await database
    .select()
    .from(shoppingLists)
    .orderBy(shoppingLists.createdAt);
  const items = await database
    .select()
    .from(shoppingItems)
    .where(matchSearchText(shoppingItems.searchText, query))
    .orderBy(
      shoppingItems.isChecked,
      desc(shoppingItems.createdAt),
      sql`rowid`,
    );
  return lists.map(list => ({
    ...list,
    items: items.filter(item => item.listId === list.id),
  }));
}

/** The most often added names that match `query` and are not waiting on the list. */
export async function listSuggestions(
  database: Database,
  listId: string,
  query: string,
): Promise<string[]> {
  const waitingNames = database
    .select({ searchText: shoppingItems.searchText })
    .from(shoppingItems)
    .where(
      and(eq(shoppingItems.listId, listId), eq(shoppingItems.isChecked, false)),
    );
  const products = await database
    .select()
    .from(shoppingProducts)
    .where(
      and(
        matchSearchText(shoppingProducts.searchText, query),
        notInArray(shoppingProducts.searchText, waitingNames),
      ),
    )
    .orderBy(desc(shoppingProducts.useCount), shoppingProducts.searchText)
    .limit(MAX_SUGGESTIONS);
  return products.map(product => product.name);
}

async function writeItem(
  database: Database,
  item: ShoppingItem,
): Promise<void> {
  const row = { ...item, searchText: foldText(item.name) };
  await database
    .insert(shoppingItems)
    .values(row)
    .onConflictDoUpdate({ target: shoppingItems.id, set: row });
}

/** Writes the list and the given items. Its other items stay. */
export function saveList(
  database: Database,
  { items, ...list }: ListWithItems,
): Promise<void> {
  return database.transaction(async transaction => {
    await transaction
      .insert(shoppingLists)
      .values(list)
      .onConflictDoUpdate({ target: shoppingLists.id, set: list });
    for (const item of items) {
      await writeItem(transaction, item);
    }
  });
}

/** Creates `list` if it is not stored. An entry whose name is on the list updates that item. */
export function addEntries(
  database: Database,
  { clock, cryptography }: Services,
  list: ShoppingList,
  entries: ItemEntry[],
): Promise<void> {
  const createdAt = clock.getNow().getTime();
  return database.transaction(async transaction => {
    await transaction.insert(shoppingLists).values(list).onConflictDoNothing();
    for (const { name, quantity } of entries) {
      const searchText = foldText(name);
      const sameNamedItems = await transaction
        .select()
        .from(shoppingItems)
        .where(
          and(
            eq(shoppingItems.listId, list.id),
            eq(shoppingItems.searchText, searchText),
          ),
        );
      // Accents can distinguish products, so only the case is ignored here.
      const existing = sameNamedItems.find(
        item => item.name.toLowerCase() === name.toLowerCase(),
      );
      await writeItem(transaction, {
        id: existing?.id ?? cryptography.generateUuid(),
        listId: list.id,
        name: existing?.name ?? name,
        quantity:
          existing && !existing.isChecked
            ? mergeQuantities(existing.quantity, quantity)
            : quantity,
        isChecked: false,
        createdAt,
      });
      await transaction
        .insert(shoppingProducts)
        .values({ searchText, name, useCount: 1 })
        .onConflictDoUpdate({
          target: shoppingProducts.searchText,
          set: { useCount: sql`${shoppingProducts.useCount} + 1` },
        });
    }
  });
}

export async function deleteItems(
  database: Database,
  items: ShoppingItem[],
): Promise<void> {
  await database.delete(shoppingItems).where(
    inArray(
      shoppingItems.id,
      items.map(item => item.id),
    ),
  );
}

export async function deleteList(
  database: Database,
  id: string,
): Promise<void> {
  await database.delete(shoppingLists).where(eq(shoppingLists.id, id));
}
