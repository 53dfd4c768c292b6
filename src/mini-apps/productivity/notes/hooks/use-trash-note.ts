import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { notesApi } from '../api';
import type { NoteKey } from '../schema';

export function useTrashNote(): (key: NoteKey) => Promise<boolean> {
  const [setNoteDeleted] = notesApi.useSetNoteDeletedMutation();
  return useDeleteWithUndo<NoteKey>(
    key => setNoteDeleted({ ...key, deleted: true }),
    key => setNoteDeleted({ ...key, deleted: false }),
  );
}
