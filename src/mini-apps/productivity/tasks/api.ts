import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import type { CalendarDate } from '@/lib/dates';
import { baseApi } from '@/store/base-api';
import * as repository from './repository';
import type { TaskFilter } from './repository';
import type { Task } from './schema';

export const TAGS = ['Task'] as const;

export const taskApi = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listTasks: build.infiniteQuery<Task[], TaskFilter, number>({
        infiniteQueryOptions: OFFSET_PAGING,
        query:
          ({ queryArg, pageParam }) =>
          ({ database }) =>
            repository.listTasks(database, queryArg, PAGE_SIZE, pageParam),
        providesTags: TAGS,
      }),
      countTasks: build.query<
        Record<'total' | 'today' | 'upcoming', number>,
        { today: CalendarDate; project: string }
      >({
        query:
          filter =>
          async ({ database }) => ({
            total: await repository.countTasks(database, filter),
            today: await repository.countTasks(database, {
              ...filter,
              view: 'today',
            }),
            upcoming: await repository.countTasks(database, {
              ...filter,
              view: 'upcoming',
            }),
          }),
        providesTags: TAGS,
      }),
      getTask: build.query<Task | null, string>({
        query:
          id =>
          ({ database }) =>
            repository.getTask(database, id),
        providesTags: TAGS,
      }),
      listTaskProjects: build.query<string[], void>({
        query:
          () =>
          ({ database }) =>
            repository.listProjects(database),
        providesTags: TAGS,
      }),
      saveTasks: build.mutation<null, Task[]>({
        query:
          tasks =>
          ({ database }) =>
            repository.saveTasks(database, tasks),
        invalidatesTags: TAGS,
      }),
      setTaskDone: build.mutation<null, Pick<Task, 'id' | 'done'>>({
        query:
          ({ id, done }) =>
          ({ database, services }) =>
            repository.setTaskDone(database, id, done, services.clock.getNow()),
        invalidatesTags: TAGS,
      }),
      deleteTask: build.mutation<null, Task>({
        query:
          ({ id }) =>
          ({ database }) =>
            repository.deleteTask(database, id),
        invalidatesTags: TAGS,
      }),
    }),
  });
