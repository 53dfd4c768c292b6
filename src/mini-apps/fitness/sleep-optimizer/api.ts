import { desc, eq } from 'drizzle-orm';
import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import type { CalendarDate } from '@/lib/dates';
import { baseApi } from '@/store/base-api';
import { listRecentLogs } from './repository';
import { type SleepLog, sleepLogs } from './schema';

const TAGS = ['SleepLog'] as const;

export const api = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listSleepLogs: build.infiniteQuery<SleepLog[], void, number>({
        infiniteQueryOptions: OFFSET_PAGING,
        query:
          ({ pageParam }) =>
          ({ database }) =>
            database
              .select()
              .from(sleepLogs)
              .orderBy(desc(sleepLogs.date), desc(sleepLogs.wakeAt))
              .limit(PAGE_SIZE)
              .offset(pageParam),
        providesTags: TAGS,
      }),
      listRecentSleepLogs: build.query<SleepLog[], CalendarDate>({
        query:
          today =>
          ({ database }) =>
            listRecentLogs(database, today),
        providesTags: TAGS,
      }),
      saveSleepLog: build.mutation<unknown, SleepLog>({
        query:
          row =>
          ({ database }) =>
            database
              .insert(sleepLogs)
              .values(row)
              .onConflictDoUpdate({ target: sleepLogs.id, set: row }),
        invalidatesTags: TAGS,
      }),
      deleteSleepLog: build.mutation<unknown, SleepLog>({
        query:
          ({ id }) =>
          ({ database }) =>
            database.delete(sleepLogs).where(eq(sleepLogs.id, id)),
        invalidatesTags: TAGS,
      }),
    }),
  });
