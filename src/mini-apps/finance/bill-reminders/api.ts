import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import type { CalendarMonth } from '@/lib/dates';
import { baseApi } from '@/store/base-api';
import * as repository from './repository';
import type { BillFilter, MonthTotal } from './repository';
import type { Bill } from './schema';

const TAGS = ['Bill'] as const;

export const billApi = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      getBillSummary: build.query<
        { hasBills: boolean; totals: MonthTotal[] },
        CalendarMonth
      >({
        query:
          month =>
          async ({ database }) => ({
            hasBills: await repository.hasBills(database),
            totals: await repository.listMonthTotals(database, month),
          }),
        providesTags: TAGS,
      }),
      listBills: build.infiniteQuery<Bill[], BillFilter, number>({
        infiniteQueryOptions: OFFSET_PAGING,
        query:
          ({ queryArg, pageParam }) =>
          ({ database }) =>
            repository.listBills(database, queryArg, PAGE_SIZE, pageParam),
        providesTags: TAGS,
      }),
      getBill: build.query<Bill | null, string>({
        query:
          id =>
          ({ database }) =>
            repository.getBill(database, id),
        providesTags: TAGS,
      }),
      saveBill: build.mutation<null, Bill>({
        query:
          bill =>
          ({ database }) =>
            repository.saveBill(database, bill),
        invalidatesTags: TAGS,
      }),
      deleteBill: build.mutation<null, Bill>({
        query:
          ({ id }) =>
          ({ database }) =>
            repository.deleteBill(database, id),
        invalidatesTags: TAGS,
      }),
      payBill: build.mutation<null, string>({
        query:
          id =>
          ({ database, services }) =>
            repository.payBill(
              database,
              id,
              services.cryptography.generateUuid(),
            ),
        invalidatesTags: TAGS,
      }),
      reopenBill: build.mutation<null, string>({
        query:
          id =>
          ({ database }) =>
            repository.reopenBill(database, id),
        invalidatesTags: TAGS,
      }),
    }),
  });
