import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { billApi } from './api';
import type { Bill } from './schema';

export function useDeleteBill(): (bill: Bill) => Promise<boolean> {
  return useDeleteWithUndo(
    billApi.useDeleteBillMutation()[0],
    billApi.useSaveBillMutation()[0],
  );
}
