import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { expenseApi } from '../api';
import type { Expense } from '../schema';

export function useDeleteExpense(): (expense: Expense) => Promise<boolean> {
  return useDeleteWithUndo(
    expenseApi.useDeleteExpenseMutation()[0],
    expenseApi.useSaveExpenseMutation()[0],
  );
}
