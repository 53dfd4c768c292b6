import { OFFSET_PAGING } from '@/db/paging';
import { baseApi } from '@/store/base-api';
import { deleteResult, listResults, saveResult } from './repository';
import type { SpeedResult } from './schema';

export const {
  useListSpeedResultsInfiniteQuery,
  useSaveSpeedResultMutation,
  useDeleteSpeedResultMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['SpeedResult'] }).injectEndpoints({
  endpoints: build => ({
    listSpeedResults: build.infiniteQuery<SpeedResult[], void, number>({
      infiniteQueryOptions: OFFSET_PAGING,
      query:
        ({ pageParam }) =>
        ({ database }) =>
          listResults(database, { offset: pageParam }),
      providesTags: ['SpeedResult'],
    }),
    saveSpeedResult: build.mutation<null, SpeedResult>({
      query:
        result =>
        ({ database }) =>
          saveResult(database, result),
      invalidatesTags: ['SpeedResult'],
    }),
    deleteSpeedResult: build.mutation<null, SpeedResult>({
      query:
        ({ id }) =>
        ({ database }) =>
          deleteResult(database, id),
      invalidatesTags: ['SpeedResult'],
    }),
  }),
});
