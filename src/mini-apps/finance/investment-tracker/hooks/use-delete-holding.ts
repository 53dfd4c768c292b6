import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { investmentApi } from '../api';
import type { Holding } from '../schema';

export function useDeleteHolding(): (holding: Holding) => Promise<boolean> {
  return useDeleteWithUndo(
    investmentApi.useDeleteHoldingMutation()[0],
    investmentApi.useSaveHoldingMutation()[0],
  );
}
