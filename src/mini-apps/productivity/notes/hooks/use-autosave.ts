import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { notesApi } from '../api';
import type { NoteContent, NoteKey, StoredNote } from '../schema';

const IDLE_DELAY_MS = 600;
// Bounds what a crash loses during continuous typing.
const MAX_DELAY_MS = 5000;

interface Autosave {
  content: NoteContent;
  hasUnsavedChanges: boolean;
  /** The cause of the last save's failure. */
  error: unknown;
  editContent(changes: Partial<NoteContent>): void;
  /** Resolves to whether all changes are stored. */
  saveChanges(): Promise<boolean>;
}

/** Saves edits after a pause, in the background and on unmount. Follows `stored` while there are none. */
export function useAutosave(
  key: NoteKey,
  stored: StoredNote | null,
  draft: NoteContent,
): Autosave {
  const [saveNote] = notesApi.useSaveNoteMutation();
  const [content, setContent] = useState<NoteContent>(stored ?? draft);
  const [savedContent, setSavedContent] = useState(
    stored ?? (draft.body === '' ? draft : undefined),
  );
  const [error, setError] = useState<unknown>();
  const base = useRef({ content: savedContent, updatedAt: stored?.updatedAt });
  const lastSave = useRef(Promise.resolve(true));
  const hasUnsavedChanges = content !== savedContent;

  const writeContent = async (): Promise<boolean> => {
    const isBlankDraft =
      base.current.updatedAt === undefined && content.body.trim() === '';
    if (content === base.current.content || isBlankDraft) {
      return true;
    }
    const result = await saveNote({
      ...key,
      body: content.body,
      tags: content.tags,
      baseUpdatedAt: base.current.updatedAt,
    });
    setError(result.error);
    if (!result.error) {
      base.current = { content, updatedAt: result.data };
      setSavedContent(content);
    }
    return !result.error;
  };
  // Each save needs the `updatedAt` of the previous one.
  const saveChanges = (): Promise<boolean> =>
    (lastSave.current = lastSave.current.then(writeContent));
  const handleSaveEvent = useEffectEvent(saveChanges);

  useEffect(() => {
    const timeout = setTimeout(() => handleSaveEvent(), IDLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [content]);

  useEffect(() => {
    const interval = setInterval(() => handleSaveEvent(), MAX_DELAY_MS);
    const subscription = AppState.addEventListener('change', () =>
      handleSaveEvent(),
    );
    return () => {
      clearInterval(interval);
      subscription.remove();
      handleSaveEvent();
    };
  }, []);

  useEffect(() => {
    const baseUpdatedAt = base.current.updatedAt ?? 0;
    // A version that wins a tie has the same `updatedAt` as the one that it replaces.
    const isNewer =
      stored &&
      (stored.updatedAt > baseUpdatedAt ||
        (stored.updatedAt === baseUpdatedAt && !stored.isLocalVersion));
    if (isNewer && !hasUnsavedChanges) {
      base.current = { content: stored, updatedAt: stored.updatedAt };
      setContent(stored);
      setSavedContent(stored);
    }
  }, [stored, hasUnsavedChanges]);

  return {
    content,
    hasUnsavedChanges,
    error,
    editContent: changes => setContent(current => ({ ...current, ...changes })),
    saveChanges,
  };
}
