import type { CalendarDate } from '@/lib/dates';
import { baseApi } from '@/store/base-api';
import {
  collectContributions,
  getMiniApp,
  type WithMiniAppId,
} from '../catalog/collect-contributions';
import {
  createContributionContext,
  type TodayEntry,
} from '../catalog/contributions';

export const { useListTodayEntriesQuery, useRunTodayActionMutation } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      /** The date is the cache key, so that the list reloads after midnight. */
      listTodayEntries: build.query<WithMiniAppId<TodayEntry>[], CalendarDate>({
        query: () => (dependencies, state) => {
          const context = createContributionContext(dependencies, state);
          return collectContributions(dependencies, async miniApp =>
            (await miniApp.loadToday?.())?.listEntries(context),
          );
        },
        providesTags: ['AnyRecord'],
        keepUnusedDataFor: 0,
      }),
      runTodayAction: build.mutation<string[], WithMiniAppId<TodayEntry>>({
        query: entry => async (dependencies, state) => {
          const actions = (
            await getMiniApp(dependencies, entry.miniAppId).loadToday?.()
          )?.actions;
          await actions?.runAction(
            createContributionContext(dependencies, state),
            entry,
          );
          return actions?.tags ?? [];
        },
        // The tags belong to the mini-app's own endpoints, whose types this module cannot know.
        invalidatesTags: (tags = []) => tags as 'AnyRecord'[],
      }),
    }),
  });
