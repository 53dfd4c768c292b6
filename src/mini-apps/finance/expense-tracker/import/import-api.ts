import type { TaskControl } from '@/lib/batches';
import { expenseApi } from '../api';
import { importEntries, listNewEntries } from './import-repository';
import type { StatementEntry } from './read-statement';

/** The entries travel inside a function, so that Immer does not freeze and copy 50,000 objects. */
type GetEntries = () => StatementEntry[];

export const { useCountNewExpensesMutation, useImportExpensesMutation } =
  expenseApi.injectEndpoints({
    endpoints: build => ({
      // A mutation, because its argument cannot be a cache key.
      countNewExpenses: build.mutation<number, GetEntries>({
        query:
          getEntries =>
          async ({ database }) =>
            (await listNewEntries(database, getEntries())).length,
      }),
      importExpenses: build.mutation<
        number,
        { getEntries: GetEntries; control: TaskControl }
      >({
        query:
          ({ getEntries, control }) =>
          ({ database, services }) =>
            importEntries(
              database,
              {
                entries: getEntries(),
                idPrefix: services.cryptography.generateUuid(),
                createdAt: services.clock.getNow().getTime(),
                deviceCurrency: services.localization.getCurrency(),
              },
              control,
            ),
        invalidatesTags: ['Expense'],
      }),
    }),
  });
