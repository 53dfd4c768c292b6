import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import React, { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useShowError } from '@/components/Toast';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { notesApi } from '../api';
import { useTranslate } from '../locales';
import { useOwnerId } from '../ownership';
import type { NoteSummary } from '../repository';
import type { NotesScreenProps } from '../routes';

export function NoteTrashScreen({
  navigation,
}: NotesScreenProps<'NoteTrash'>): React.JSX.Element {
  const t = useTranslate();
  const showError = useShowError();
  const ownerId = useOwnerId();
  const notes = notesApi.useListNotesInfiniteQuery({ ownerId, isTrash: true });
  const [setNoteDeleted] = notesApi.useSetNoteDeletedMutation();
  const [purgeTrash] = notesApi.usePurgeNoteTrashMutation();
  // Without an `id`, the whole trash.
  const [purgeTarget, setPurgeTarget] = useState<{ id?: string } | null>(null);

  const renderRow = ({
    id,
    title,
    excerpt,
  }: NoteSummary): React.JSX.Element => {
    const name = title || t('untitled');
    return (
      <ListRow
        title={name}
        subtitle={excerpt}
        onPress={() => navigation.navigate('NoteEditor', { id })}
        control={
          <>
            <IconButton
              icon={Undo}
              label={t('restoreNote', { name })}
              onPress={() =>
                setNoteDeleted({ ownerId, id, deleted: false })
                  .unwrap()
                  .catch(showError)
              }
            />
            <IconButton
              icon={Trash}
              tone="danger"
              label={t('purgeNote', { name })}
              onPress={() => setPurgeTarget({ id })}
            />
          </>
        }
      />
    );
  };

  return (
    <Screen
      title={t('trash')}
      isScrollable={false}
      footer={
        !!notes.data?.pages[0].length && (
          <Button
            variant="secondary"
            label={t('emptyTrash')}
            onPress={() => setPurgeTarget({})}
          />
        )
      }
    >
      <TrackerList
        query={notes}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon={Trash}
            color={CATEGORY_COLORS.productivity}
            title={t('trashEmptyTitle')}
            message={t('trashEmptyMessage')}
          />
        }
      />
      {purgeTarget && (
        <ConfirmSheet
          title={t(purgeTarget.id ? 'purgeTitle' : 'purgeAllTitle')}
          message={t('purgeMessage')}
          confirmLabel={t('purge')}
          isOpen
          onConfirm={() =>
            purgeTrash({ ownerId, ...purgeTarget })
              .unwrap()
              .catch(showError)
          }
          onClose={() => setPurgeTarget(null)}
        />
      )}
    </Screen>
  );
}
