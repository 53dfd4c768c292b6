import { desc, eq } from 'drizzle-orm';
import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import { baseApi } from '@/store/base-api';
import { type Vital, vitals } from './schema';

const TAGS = ['Vital'] as const;

export const api = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listVitals: build.infiniteQuery<Vital[], Vital['type'], number>({
        infiniteQueryOptions: OFFSET_PAGING,
        query:
          ({ queryArg, pageParam }) =>
          ({ database }) =>
            database
              .select()
              .from(vitals)
              .where(eq(vitals.type, queryArg))
              .orderBy(desc(vitals.at))
              .limit(PAGE_SIZE)
              .offset(pageParam),
        providesTags: TAGS,
      }),

      saveVital: build.mutation<unknown, Vital>({
        query:
          row =>
          ({ database }) =>
            database
              .insert(vitals)
              .values(row)
              .onConflictDoUpdate({ target: vitals.id, set: row }),
        invalidatesTags: TAGS,
      }),
      deleteVital: build.mutation<unknown, Vital>({
        query:
          ({ id }) =>
          ({ database }) =>
            database.delete(vitals).where(eq(vitals.id, id)),
        invalidatesTags: TAGS,
      }),
    }),
  });
