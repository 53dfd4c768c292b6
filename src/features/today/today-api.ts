import type { CalendarDate } from '@/lib/dates';
import { baseApi } from '@/store/base-api';
import {
  collectContributions,
  type WithMiniAppId,
} from '../catalog/collect-contributions';
import {
  createContributionContext,
  type TodayEntry,
} from '../catalog/contributions';
import type { MiniAppManifest } from '../catalog/manifest';

export const { useListTodayEntriesQuery, useRunTodayActionMutation } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      listTodayEntries: build.query<
        WithMiniAppId<TodayEntry>[],
        { miniApps: MiniAppManifest[]; today: CalendarDate }
      >({
        query:
          ({ miniApps }) =>
          (dependencies, state) => {
            const context = createContributionContext(dependencies, state);
            return collectContributions(
              miniApps,
              context.services,
              async miniApp =>
                (await miniApp.loadToday?.())?.listEntries(context),
            );
          },
        serializeQueryArgs: ({ queryArgs }) =>
          `${queryArgs.today} ${queryArgs.miniApps.length}`,
        providesTags: ['AnyRecord'],
        keepUnusedDataFor: 0,
      }),
      runTodayAction: build.mutation<
        string[],
        { miniApp: MiniAppManifest; entry: TodayEntry }
      >({
        query:
          ({ miniApp, entry }) =>
          async (dependencies, state) => {
            const actions = (await miniApp.loadToday?.())?.actions;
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
