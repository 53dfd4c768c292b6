import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { flashcardApi } from './api';
import type { Flashcard } from './schema';

export function useDeleteCard(): (card: Flashcard) => Promise<boolean> {
  return useDeleteWithUndo(
    flashcardApi.useDeleteFlashcardMutation()[0],
    flashcardApi.useSaveFlashcardMutation()[0],
  );
}
