import { desc, eq, sql } from 'drizzle-orm';
import { sumByDate } from '@/db/daily-totals';
import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import { addDays, type CalendarDate } from '@/lib/dates';
import { computeStreak, type Streak } from '@/lib/streak';
import { baseApi } from '@/store/base-api';
import type { DailyTotals } from '@/templates/tracker/WeekChart';
import { type MeditationSession, meditationSessions } from './schema';

const TAGS = ['MeditationSession'] as const;

export const api = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listMeditationSessions: build.infiniteQuery<
        MeditationSession[],
        void,
        number
      >({
        infiniteQueryOptions: OFFSET_PAGING,
        query:
          ({ pageParam }) =>
          ({ database }) =>
            database
              .select()
              .from(meditationSessions)
              .orderBy(
                desc(meditationSessions.date),
                desc(meditationSessions.startedAt),
              )
              .limit(PAGE_SIZE)
              .offset(pageParam),
        providesTags: TAGS,
      }),
      getMeditationSummary: build.query<
        { streak: Streak; minutesByDate: DailyTotals },
        CalendarDate
      >({
        query:
          today =>
          async ({ database }) => {
            const { date, startedAt, endsAt } = meditationSessions;
            // One joined string crosses the bridge faster than a row for each day.
            const [{ dates }] = await database
              .select({
                dates: sql<string | null>`group_concat(distinct ${date})`,
              })
              .from(meditationSessions);
            return {
              streak: computeStreak(dates?.split(',') ?? [], today),
              minutesByDate: await sumByDate(
                database,
                date,
                sql`(${endsAt} - ${startedAt}) / 60000.0`,
                addDays(today, -6),
              ),
            };
          },
        providesTags: TAGS,
      }),
      saveMeditationSession: build.mutation<unknown, MeditationSession>({
        query:
          row =>
          ({ database }) =>
            database
              .insert(meditationSessions)
              .values(row)
              .onConflictDoUpdate({ target: meditationSessions.id, set: row }),
        invalidatesTags: TAGS,
      }),
      deleteMeditationSession: build.mutation<unknown, MeditationSession>({
        query:
          ({ id }) =>
          ({ database }) =>
            database
              .delete(meditationSessions)
              .where(eq(meditationSessions.id, id)),
        invalidatesTags: TAGS,
      }),
    }),
  });
