import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarMonth } from '@/lib/dates';
import type { Expense } from './schema';

export type ExpenseRoutes = {
  ExpenseList: { month: CalendarMonth } | undefined;
  /** With an `id`, the form edits that expense; without, the values prefill a new one. */
  ExpenseForm: { expense?: Partial<Expense> };
  ExpenseBudgets: { month: CalendarMonth };
  ExpenseImport: undefined;
  ExpenseCategories: undefined;
  ExpenseInsights: { month: CalendarMonth };
};

export type ExpenseScreenProps<Name extends keyof ExpenseRoutes> =
  NativeStackScreenProps<ExpenseRoutes, Name>;
