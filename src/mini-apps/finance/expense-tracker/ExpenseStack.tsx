import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { useMemo } from 'react';
import { ErrorState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/Skeleton';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import { expenseApi } from './api';
import { buildCategories } from './categories';
import { LedgerContext } from './ledger-context';
import type { ExpenseRoutes } from './routes';
import { BudgetsScreen } from './screens/BudgetsScreen';
import { CategoriesScreen } from './screens/CategoriesScreen';
import { ExpenseFormScreen } from './screens/ExpenseFormScreen';
import { ExpenseListScreen } from './screens/ExpenseListScreen';
import { ImportScreen } from './screens/ImportScreen';
import { InsightsScreen } from './screens/InsightsScreen';

const Stack = createNativeStackNavigator<ExpenseRoutes>();

export function ExpenseStack(): React.JSX.Element {
  const { data, error, refetch } = expenseApi.useGetExpenseLedgerQuery();
  const ledger = useMemo(
    () => data && { ...data, categories: buildCategories(data.ownCategories) },
    [data],
  );
  if (!ledger) {
    return (
      <MiniAppScreen>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <ListSkeleton />
        )}
      </MiniAppScreen>
    );
  }
  return (
    <LedgerContext.Provider value={ledger}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="ExpenseList" component={ExpenseListScreen} />
        <Stack.Screen
          name="ExpenseForm"
          component={ExpenseFormScreen}
          options={SLIDE_UP_OPTIONS}
        />
        <Stack.Screen
          name="ExpenseBudgets"
          component={BudgetsScreen}
          options={SLIDE_UP_OPTIONS}
        />
        <Stack.Screen name="ExpenseCategories" component={CategoriesScreen} />
        <Stack.Screen name="ExpenseImport" component={ImportScreen} />
        <Stack.Screen name="ExpenseInsights" component={InsightsScreen} />
      </Stack.Navigator>
    </LedgerContext.Provider>
  );
}
