import type { CalendarDate } from '@/lib/dates';
import { baseApi } from '@/store/base-api';
import type { Course } from './course';
import {
  type CourseProgress,
  getCourseProgress,
  type QuizOutcome,
  saveQuiz,
} from './repository';

const TAGS = ['CourseProgress'] as const;

export const languageApi = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      getCourseProgress: build.query<
        CourseProgress,
        { course: Course; today: CalendarDate }
      >({
        query:
          ({ course, today }) =>
          ({ database }) =>
            getCourseProgress(database, course, today),
        providesTags: TAGS,
      }),
      saveQuiz: build.mutation<null, QuizOutcome>({
        query:
          outcome =>
          ({ database, services }) =>
            saveQuiz(database, outcome, services.clock.getNow()),
        invalidatesTags: TAGS,
      }),
    }),
  });
