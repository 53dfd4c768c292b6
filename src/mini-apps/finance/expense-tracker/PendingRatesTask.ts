import { useEffect } from 'react';
import { getRatesOnDate } from '@/features/rates/rates-api';
import type { CalendarDate } from '@/lib/dates';
import { useToday } from '@/services/use-today';
import { baseApi } from '@/store/base-api';
import { useIsOnline } from '@/store/connectivity';
import { applyRatesOnDate, listPendingRates } from './pending-rates';

const RETRY_INTERVAL_MS = 10 * 60 * 1000;
const TAGS = ['Expense'] as const;

const { useListPendingRatesQuery, useConvertExpensesMutation } = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listPendingRates: build.query<{ date: CalendarDate }[], CalendarDate>({
        query:
          today =>
          ({ database }) =>
            listPendingRates(database, today),
        providesTags: TAGS,
      }),
      convertExpenses: build.mutation<null, CalendarDate[]>({
        query: dates => async dependencies => {
          for (const date of dates) {
            await applyRatesOnDate(
              dependencies.database,
              date,
              await getRatesOnDate(dependencies, date),
            );
          }
        },
        invalidatesTags: TAGS,
      }),
    }),
  });

/** Converts pending expenses when they change, when the connection changes, and every ten minutes. */
export function PendingRatesTask(): null {
  const isOnline = useIsOnline();
  const { data: pendingRates } = useListPendingRatesQuery(useToday());
  const [convertExpenses] = useConvertExpensesMutation();

  useEffect(() => {
    if (!pendingRates?.length) {
      return;
    }
    const dates = [...new Set(pendingRates.map(({ date }) => date))];
    convertExpenses(dates);
    const interval = setInterval(
      () => convertExpenses(dates),
      RETRY_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [pendingRates, isOnline, convertExpenses]);

  return null;
}
