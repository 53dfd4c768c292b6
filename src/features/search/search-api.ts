import { baseApi } from '@/store/base-api';
import {
  collectContributions,
  type WithMiniAppId,
} from '../catalog/collect-contributions';
import {
  createContributionContext,
  type SearchResult,
} from '../catalog/contributions';

export const MAX_RESULTS_PER_SOURCE = 10;

export const { useSearchRecordsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    searchRecords: build.query<WithMiniAppId<SearchResult>[], string>({
      query: query => (dependencies, state) => {
        const context = createContributionContext(dependencies, state);
        return collectContributions(dependencies, async miniApp =>
          (await miniApp.loadSearch?.())?.(
            context,
            query,
            MAX_RESULTS_PER_SOURCE,
          ),
        );
      },
      providesTags: ['AnyRecord'],
      keepUnusedDataFor: 0,
    }),
  }),
});
