import { desc, eq } from 'drizzle-orm';
import { sumByDate } from '@/db/daily-totals';
import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import { addDays, type CalendarDate } from '@/lib/dates';
import { baseApi } from '@/store/base-api';
import type { DailyTotals } from '@/templates/tracker/WeekChart';
import { type Drink, drinks } from './schema';

const TAGS = ['Drink'] as const;

export const api = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listDrinks: build.infiniteQuery<Drink[], void, number>({
        infiniteQueryOptions: OFFSET_PAGING,
        query:
          ({ pageParam }) =>
          ({ database }) =>
            database
              .select()
              .from(drinks)
              .orderBy(desc(drinks.date), desc(drinks.at))
              .limit(PAGE_SIZE)
              .offset(pageParam),
        providesTags: TAGS,
      }),
      sumWater: build.query<DailyTotals, CalendarDate>({
        query:
          today =>
          ({ database }) =>
            sumByDate(
              database,
              drinks.date,
              drinks.amountMl,
              addDays(today, -6),
            ),
        providesTags: TAGS,
      }),
      saveDrink: build.mutation<unknown, Drink>({
        query:
          row =>
          ({ database }) =>
            database
              .insert(drinks)
              .values(row)
              .onConflictDoUpdate({ target: drinks.id, set: row }),
        invalidatesTags: TAGS,
      }),
      deleteDrink: build.mutation<unknown, Drink>({
        query:
          ({ id }) =>
          ({ database }) =>
            database.delete(drinks).where(eq(drinks.id, id)),
        invalidatesTags: TAGS,
      }),
    }),
  });
