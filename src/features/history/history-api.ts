import { OFFSET_PAGING } from '@/db/paging';
import { baseApi } from '@/store/base-api';
import {
  deleteEntry,
  getEntry,
  type HistoryFilter,
  listEntries,
  saveEntry,
} from './repository';
import type { HistoryEntry } from './schema';

export const {
  useListHistoryInfiniteQuery,
  useGetHistoryEntryQuery,
  useSaveHistoryEntryMutation,
  useDeleteHistoryEntryMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['History'] }).injectEndpoints({
  endpoints: build => ({
    listHistory: build.infiniteQuery<HistoryEntry[], HistoryFilter, number>({
      infiniteQueryOptions: OFFSET_PAGING,
      query:
        ({ queryArg, pageParam }) =>
        dependencies =>
          listEntries(dependencies, queryArg, pageParam),
      providesTags: ['History'],
    }),
    getHistoryEntry: build.query<HistoryEntry | null, string>({
      query: id => dependencies => getEntry(dependencies, id),
      providesTags: ['History'],
    }),
    saveHistoryEntry: build.mutation<null, HistoryEntry>({
      query: entry => dependencies => saveEntry(dependencies, entry),
      invalidatesTags: ['History'],
    }),
    deleteHistoryEntry: build.mutation<null, HistoryEntry>({
      query:
        ({ id }) =>
        dependencies =>
          deleteEntry(dependencies, id),
      invalidatesTags: ['History'],
    }),
  }),
});
