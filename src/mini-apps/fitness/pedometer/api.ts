import { desc } from 'drizzle-orm';
import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import { baseApi } from '@/store/base-api';
import { stepDays } from './schema';
import { syncSteps } from './sync-steps';

const TAGS = ['StepDay'] as const;

export const api = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listStepDays: build.infiniteQuery<
        (typeof stepDays.$inferSelect & { id: string })[],
        void,
        number
      >({
        infiniteQueryOptions: OFFSET_PAGING,
        query:
          ({ pageParam }) =>
          async ({ database }) =>
            (
              await database
                .select()
                .from(stepDays)
                .orderBy(desc(stepDays.date))
                .limit(PAGE_SIZE)
                .offset(pageParam)
            ).map(day => ({ ...day, id: day.date })),
        providesTags: TAGS,
      }),
      syncSteps: build.mutation<boolean, void>({
        query:
          () =>
          ({ database, services }) =>
            syncSteps(database, services),
        invalidatesTags: TAGS,
      }),
    }),
  });
