import { baseApi } from '@/store/base-api';
import * as repository from './repository';
import type { ListWithItems } from './repository';
import type { ItemEntry, ShoppingItem, ShoppingList } from './schema';

const TAGS = ['Shopping'] as const;

export const shoppingApi = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listShoppingLists: build.query<ListWithItems[], void>({
        query:
          () =>
          ({ database }) =>
            repository.listShoppingLists(database),
        providesTags: TAGS,
      }),
      listShoppingSuggestions: build.query<
        string[],
        { listId: string; query: string }
      >({
        query:
          ({ listId, query }) =>
          ({ database }) =>
            repository.listSuggestions(database, listId, query),
        providesTags: TAGS,
      }),
      saveShoppingList: build.mutation<null, ListWithItems>({
        query:
          list =>
          ({ database }) =>
            repository.saveList(database, list),
        invalidatesTags: TAGS,
      }),
      addShoppingEntries: build.mutation<
        null,
        { list: ShoppingList; entries: ItemEntry[] }
      >({
        query:
          ({ list, entries }) =>
          ({ database, services }) =>
            repository.addEntries(database, services, list, entries),
        invalidatesTags: TAGS,
      }),
      deleteShoppingItems: build.mutation<null, ShoppingItem[]>({
        query:
          items =>
          ({ database }) =>
            repository.deleteItems(database, items),
        invalidatesTags: TAGS,
      }),
      deleteShoppingList: build.mutation<null, ListWithItems>({
        query:
          ({ id }) =>
          ({ database }) =>
            repository.deleteList(database, id),
        invalidatesTags: TAGS,
      }),
    }),
  });
