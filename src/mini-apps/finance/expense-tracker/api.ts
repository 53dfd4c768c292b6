import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import type { CalendarMonth } from '@/lib/dates';
import { baseApi } from '@/store/base-api';
import * as repository from './repository';
import type { ExpenseFilter, Ledger, Totals } from './repository';
import type { Budget, Expense, OwnCategory } from './schema';

export interface MonthSummary {
  month: CalendarMonth;
  spentByCategory: Totals;
  limitByCategory: Totals;
  pendingCount: number;
}

const TAGS = ['Expense'] as const;

export const expenseApi = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      getExpenseLedger: build.query<Ledger, void>({
        query:
          () =>
          ({ database, services }) =>
            repository.getLedger(database, services.localization.getCurrency()),
        providesTags: TAGS,
      }),
      listExpenses: build.infiniteQuery<Expense[], ExpenseFilter, number>({
        infiniteQueryOptions: OFFSET_PAGING,
        query:
          ({ queryArg, pageParam }) =>
          ({ database }) =>
            repository.listExpenses(database, queryArg, PAGE_SIZE, pageParam),
        providesTags: TAGS,
      }),
      getExpense: build.query<Expense | null, string>({
        query:
          id =>
          ({ database }) =>
            repository.getExpense(database, id),
        providesTags: TAGS,
      }),
      sumExpensesByDate: build.query<Totals, ExpenseFilter>({
        query:
          filter =>
          ({ database }) =>
            repository.sumExpenses(database, 'date', filter),
        providesTags: TAGS,
      }),
      sumExpensesByMonth: build.query<Totals, [CalendarMonth, CalendarMonth]>({
        query:
          range =>
          ({ database }) =>
            repository.sumExpensesByMonth(database, ...range),
        providesTags: TAGS,
      }),
      getExpenseMonthSummary: build.query<MonthSummary, CalendarMonth>({
        query:
          month =>
          async ({ database }) => ({
            month,
            spentByCategory: await repository.sumExpenses(
              database,
              'category',
              { month },
            ),
            limitByCategory: await repository.getBudgetLimits(database, month),
            pendingCount: await repository.countPendingExpenses(
              database,
              month,
            ),
          }),
        providesTags: TAGS,
      }),
      saveExpense: build.mutation<null, Expense>({
        query:
          expense =>
          ({ database, services }) =>
            repository.saveExpense(
              database,
              expense,
              services.localization.getCurrency(),
            ),
        invalidatesTags: TAGS,
      }),
      deleteExpense: build.mutation<null, Expense>({
        query:
          ({ id }) =>
          ({ database }) =>
            repository.deleteExpense(database, id),
        invalidatesTags: TAGS,
      }),
      saveBudgets: build.mutation<
        null,
        { currency: string; budgets: Budget[] }
      >({
        query:
          ({ currency, budgets }) =>
          ({ database }) =>
            repository.saveBudgets(database, currency, budgets),
        invalidatesTags: TAGS,
      }),
      saveExpenseCategory: build.mutation<null, OwnCategory>({
        query:
          category =>
          ({ database }) =>
            repository.saveCategory(database, category),
        invalidatesTags: TAGS,
      }),
      deleteExpenseCategory: build.mutation<null, string>({
        query:
          id =>
          ({ database }) =>
            repository.deleteCategory(database, id),
        invalidatesTags: TAGS,
      }),
    }),
  });
