import React, { useState } from 'react';
import { ErrorState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { notesApi } from '../api';
import { NoteEditor } from '../components/NoteEditor';
import { useTranslate } from '../locales';
import { useOwnerId } from '../ownership';
import type { NotesScreenProps } from '../routes';

const EMPTY_DRAFT = { body: '', tags: [] };

export function NoteEditorScreen({
  route,
}: NotesScreenProps<'NoteEditor'>): React.JSX.Element {
  const { id, draft = EMPTY_DRAFT } = route.params;
  const t = useTranslate();
  // Fixed at mount, so that the final save cannot write the text into another account.
  const [noteKey] = useState({ ownerId: useOwnerId(), id });
  const { data: stored, error, refetch } = notesApi.useGetNoteQuery(noteKey);
  if (stored === undefined) {
    return (
      <Screen title={t('note')}>
        {error && <ErrorState error={error} onRetry={refetch} />}
      </Screen>
    );
  }
  return <NoteEditor noteKey={noteKey} stored={stored} draft={draft} />;
}
