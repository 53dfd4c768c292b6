import type { CalendarDate } from '@/lib/dates';
import { baseApi } from '@/store/base-api';
import { type FocusState, getFocusState, runCommand } from './repository';
import type { TimerCommand } from './timer';

const TAGS = ['Focus'] as const;

export const focusApi = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      getFocusState: build.query<FocusState, CalendarDate>({
        query:
          startDate =>
          ({ database, services }) =>
            getFocusState(database, services.clock.getNow(), startDate),
        providesTags: TAGS,
        keepUnusedDataFor: 0,
      }),
      runFocusCommand: build.mutation<null, TimerCommand>({
        query:
          command =>
          ({ database, services }) =>
            runCommand(database, command, services.clock.getNow()),
        invalidatesTags: TAGS,
      }),
    }),
  });
