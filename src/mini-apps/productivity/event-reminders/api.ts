import { baseApi } from '@/store/base-api';
import * as repository from './repository';
import type { CalendarEvent } from './schema';

const TAGS = ['Event'] as const;

export const eventApi = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listEvents: build.query<CalendarEvent[], void>({
        query:
          () =>
          ({ database }) =>
            repository.listEvents(database),
        providesTags: TAGS,
      }),
      saveEvent: build.mutation<null, CalendarEvent>({
        query:
          event =>
          ({ database }) =>
            repository.saveEvent(database, event),
        invalidatesTags: TAGS,
      }),
      deleteEvent: build.mutation<null, CalendarEvent>({
        query:
          ({ id }) =>
          ({ database }) =>
            repository.deleteEvent(database, id),
        invalidatesTags: TAGS,
      }),
    }),
  });
