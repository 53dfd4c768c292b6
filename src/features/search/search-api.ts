import { baseApi } from '@/store/base-api';
import {
  collectContributions,
  type WithMiniAppId,
} from '../catalog/collect-contributions';
import {
  createContributionContext,
  type SearchResult,
} from '../catalog/contributions';
import type { MiniAppManifest } from '../catalog/manifest';

export const MAX_RESULTS_PER_SOURCE = 10;

export const { useSearchRecordsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    searchRecords: build.query<
      WithMiniAppId<SearchResult>[],
      { miniApps: MiniAppManifest[]; query: string }
    >({
      query:
        ({ miniApps, query }) =>
        (dependencies, state) => {
          const context = createContributionContext(dependencies, state);
          return collectContributions(
            miniApps,
            context.services,
            async miniApp =>
              (await miniApp.loadSearch?.())?.(
                context,
                query,
                MAX_RESULTS_PER_SOURCE,
              ),
          );
        },
      serializeQueryArgs: ({ queryArgs }) => queryArgs.query,
      providesTags: ['AnyRecord'],
      keepUnusedDataFor: 0,
    }),
  }),
});
