import {
  useDeleteHistoryEntryMutation,
  useSaveHistoryEntryMutation,
} from '@/features/history/history-api';
import type { HistoryEntry } from '@/features/history/schema';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';

export function useDeleteHistoryEntry(): (
  entry: HistoryEntry,
) => Promise<boolean> {
  return useDeleteWithUndo(
    useDeleteHistoryEntryMutation()[0],
    useSaveHistoryEntryMutation()[0],
  );
}
