import { baseApi } from '@/store/base-api';
import * as repository from './repository';
import type { Habit } from './schema';

export const TAGS = ['Habit'] as const;

export const habitApi = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listHabits: build.query<Habit[], void>({
        query:
          () =>
          ({ database }) =>
            repository.listHabits(database),
        providesTags: TAGS,
      }),
      saveHabit: build.mutation<null, Habit>({
        query:
          habit =>
          ({ database }) =>
            repository.saveHabit(database, habit),
        invalidatesTags: TAGS,
      }),
      deleteHabit: build.mutation<null, Habit>({
        query:
          ({ id }) =>
          ({ database }) =>
            repository.deleteHabit(database, id),
        invalidatesTags: TAGS,
      }),
      setHabitCheckin: build.mutation<null, repository.CheckinChange>({
        query:
          change =>
          ({ database }) =>
            repository.setCheckin(database, change),
        invalidatesTags: TAGS,
      }),
    }),
  });
