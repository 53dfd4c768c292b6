import { baseApi } from '@/store/base-api';
import { selectPreference } from '@/store/preferences';
import type { RootState } from '@/store/root-reducer';
import { PROTECTED_MINI_APP_IDS } from '../app-lock/optional-lock';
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
        const protectedIds = selectPreference(
          state as RootState,
          PROTECTED_MINI_APP_IDS,
        );
        return collectContributions<SearchResult>(dependencies, async miniApp =>
          protectedIds.includes(miniApp.id)
            ? []
            : (await miniApp.loadSearch?.())?.(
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
