import { desc, eq } from 'drizzle-orm';
import uniqBy from 'lodash-es/uniqBy';
import { sumByDate } from '@/db/daily-totals';
import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import { addDays, type CalendarDate } from '@/lib/dates';
import { baseApi } from '@/store/base-api';
import type { DailyTotals } from '@/templates/tracker/WeekChart';
import { type Nutrition, sumNutrition } from './nutrition';
import { type Meal, meals } from './schema';

const TAGS = ['Meal'] as const;
const MAX_RECENT_MEAL_COUNT = 10;

export const api = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listMeals: build.infiniteQuery<Meal[], void, number>({
        infiniteQueryOptions: OFFSET_PAGING,
        query:
          ({ pageParam }) =>
          ({ database }) =>
            database
              .select()
              .from(meals)
              .orderBy(desc(meals.date), desc(meals.createdAt))
              .limit(PAGE_SIZE)
              .offset(pageParam),
        providesTags: TAGS,
      }),
      getMealSummary: build.query<
        { today: Nutrition; kcalByDate: DailyTotals },
        CalendarDate
      >({
        query:
          today =>
          async ({ database }) => ({
            today: sumNutrition(
              await database.select().from(meals).where(eq(meals.date, today)),
            ),
            kcalByDate: await sumByDate(
              database,
              meals.date,
              meals.kcal,
              addDays(today, -6),
            ),
          }),
        providesTags: TAGS,
      }),
      listRecentMeals: build.query<Meal[], void>({
        query:
          () =>
          async ({ database }) =>
            uniqBy(
              await database
                .select()
                .from(meals)
                .orderBy(desc(meals.date), desc(meals.createdAt))
                .limit(PAGE_SIZE),
              'title',
            ).slice(0, MAX_RECENT_MEAL_COUNT),
        providesTags: TAGS,
      }),
      saveMeal: build.mutation<unknown, Meal>({
        query:
          row =>
          ({ database }) =>
            database
              .insert(meals)
              .values(row)
              .onConflictDoUpdate({ target: meals.id, set: row }),
        invalidatesTags: TAGS,
      }),
      deleteMeal: build.mutation<unknown, Meal>({
        query:
          ({ id }) =>
          ({ database }) =>
            database.delete(meals).where(eq(meals.id, id)),
        invalidatesTags: TAGS,
      }),
    }),
  });
