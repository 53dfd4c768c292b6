import { between, desc, eq, sql } from 'drizzle-orm';
import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import {
  type CalendarDate,
  type CalendarMonth,
  getMonthRange,
} from '@/lib/dates';
import { baseApi } from '@/store/base-api';
import { journalEntries, type JournalEntry } from './schema';

const TAGS = ['JournalEntry'] as const;

export const api = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listJournalEntries: build.infiniteQuery<JournalEntry[], void, number>({
        infiniteQueryOptions: OFFSET_PAGING,
        query:
          ({ pageParam }) =>
          ({ database }) =>
            database
              .select()
              .from(journalEntries)
              .orderBy(
                desc(journalEntries.date),
                desc(journalEntries.createdAt),
              )
              .limit(PAGE_SIZE)
              .offset(pageParam),
        providesTags: TAGS,
      }),
      findJournalEntry: build.query<
        JournalEntry | null,
        { id: string } | { date: CalendarDate }
      >({
        query:
          key =>
          async ({ database }) =>
            (
              await database
                .select()
                .from(journalEntries)
                .where(
                  'id' in key
                    ? eq(journalEntries.id, key.id)
                    : eq(journalEntries.date, key.date),
                )
                .limit(1)
            )[0],
        keepUnusedDataFor: 0,
      }),
      listMoods: build.query<
        { date: CalendarDate; mood: number }[],
        CalendarMonth
      >({
        query:
          month =>
          ({ database }) =>
            database
              .select({
                date: journalEntries.date,
                mood: sql<number>`avg(${journalEntries.mood})`,
              })
              .from(journalEntries)
              .where(between(journalEntries.date, ...getMonthRange(month)))
              .groupBy(journalEntries.date),
        providesTags: TAGS,
      }),
      saveJournalEntry: build.mutation<unknown, JournalEntry>({
        query:
          row =>
          ({ database }) =>
            database
              .insert(journalEntries)
              .values(row)
              .onConflictDoUpdate({ target: journalEntries.id, set: row }),
        invalidatesTags: TAGS,
      }),
      deleteJournalEntry: build.mutation<unknown, JournalEntry>({
        query:
          ({ id }) =>
          ({ database }) =>
            database.delete(journalEntries).where(eq(journalEntries.id, id)),
        invalidatesTags: TAGS,
      }),
    }),
  });
