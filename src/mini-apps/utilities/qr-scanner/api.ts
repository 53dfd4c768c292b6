import { OFFSET_PAGING } from '@/db/paging';
import { baseApi } from '@/store/base-api';
import {
  deleteAllScans,
  deleteScan,
  getScan,
  listScans,
  saveScan,
} from './repository';
import type { Scan } from './schema';

export const {
  useListScansInfiniteQuery,
  useLazyGetScanQuery,
  useSaveScanMutation,
  useDeleteScanMutation,
  useDeleteAllScansMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['Scan'] }).injectEndpoints({
  endpoints: build => ({
    listScans: build.infiniteQuery<Scan[], void, number>({
      infiniteQueryOptions: OFFSET_PAGING,
      query:
        ({ pageParam }) =>
        ({ database }) =>
          listScans(database, { offset: pageParam }),
      providesTags: ['Scan'],
    }),
    getScan: build.query<Scan | null, string>({
      query:
        id =>
        ({ database }) =>
          getScan(database, id),
    }),
    saveScan: build.mutation<null, Scan>({
      query:
        scan =>
        ({ database }) =>
          saveScan(database, scan),
      invalidatesTags: ['Scan'],
    }),
    deleteScan: build.mutation<null, Scan>({
      query:
        ({ id }) =>
        ({ database }) =>
          deleteScan(database, id),
      invalidatesTags: ['Scan'],
    }),
    deleteAllScans: build.mutation<null, void>({
      query:
        () =>
        ({ database }) =>
          deleteAllScans(database),
      invalidatesTags: ['Scan'],
    }),
  }),
});
