import { and, desc, eq } from 'drizzle-orm';
import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import { matchSearchText } from '@/db/search-index';
import { foldText } from '@/lib/text';
import { baseApi } from '@/store/base-api';
import { historyEntries, type HistoryEntry } from './schema';

export const {
  useListHistoryInfiniteQuery,
  useGetHistoryEntryQuery,
  useSaveHistoryEntryMutation,
  useDeleteHistoryEntryMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['History'] }).injectEndpoints({
  endpoints: build => ({
    listHistory: build.infiniteQuery<
      HistoryEntry[],
      { miniAppId?: string; query: string },
      number
    >({
      infiniteQueryOptions: OFFSET_PAGING,
      query:
        ({ queryArg: { miniAppId, query }, pageParam }) =>
        ({ database }) =>
          database
            .select()
            .from(historyEntries)
            .where(
              and(
                miniAppId ? eq(historyEntries.miniAppId, miniAppId) : undefined,
                matchSearchText(historyEntries.searchText, query),
              ),
            )
            .orderBy(desc(historyEntries.createdAt))
            .limit(PAGE_SIZE)
            .offset(pageParam),
      providesTags: ['History'],
    }),
    getHistoryEntry: build.query<HistoryEntry | null, string>({
      query:
        id =>
        async ({ database }) =>
          (
            await database
              .select()
              .from(historyEntries)
              .where(eq(historyEntries.id, id))
          )[0],
      providesTags: ['History'],
    }),
    saveHistoryEntry: build.mutation<unknown, HistoryEntry>({
      query:
        entry =>
        ({ database }) =>
          database
            .insert(historyEntries)
            .values({
              ...entry,
              searchText: foldText(`${entry.title} ${entry.text}`),
            })
            .onConflictDoNothing(),
      invalidatesTags: ['History'],
    }),
    deleteHistoryEntry: build.mutation<unknown, HistoryEntry>({
      query:
        ({ id }) =>
        ({ database }) =>
          database.delete(historyEntries).where(eq(historyEntries.id, id)),
      invalidatesTags: ['History'],
    }),
  }),
});
