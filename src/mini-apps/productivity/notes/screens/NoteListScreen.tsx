import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import React, { useEffect, useState } from 'react';
import { AddButton } from '@/components/AddButton';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chips';
import { NoMatchesState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { SearchField } from '@/components/SearchField';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { useShowError, useShowToast } from '@/components/Toast';
import { useOnOpen } from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { formatRelativeDate, useCommonTranslate } from '@/i18n/common';
import { toCalendarDate } from '@/lib/dates';
import { getErrorDetails } from '@/lib/errors';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { useAppDispatch } from '@/store/store';
import { TrackerEmptyState } from '@/templates/tracker/TrackerEmptyState';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { notesApi } from '../api';
import { ImportReportSheet } from '../components/ImportReportSheet';
import { SyncStatus } from '../components/SyncStatus';
import { useTrashNote } from '../hooks/use-trash-note';
import { useTranslate } from '../locales';
import { useOwnerId } from '../ownership';
import type { NotesScreenProps } from '../routes';
import { syncNotes } from '../sync/sync-slice';

const POLL_INTERVAL_MS = 60_000;

export function NoteListScreen({
  navigation,
}: NotesScreenProps<'NoteList'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { cryptography } = useServices();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const showToast = useShowToast();
  const today = useToday();
  const ownerId = useOwnerId();
  const trashNote = useTrashNote();
  const [query, setQuery] = useState('');
  const [selectedTag, setSelectedTag] = useState('');
  const { currentData: counts } = notesApi.useCountNotesQuery(ownerId);
  const { currentData: tags = [] } = notesApi.useListNoteTagsQuery(ownerId);
  const tag = tags.includes(selectedTag) ? selectedTag : '';
  const notes = notesApi.useListNotesInfiniteQuery({
    ownerId,
    query: query.trim(),
    tag,
  });
  const [importNotes, importResult] = notesApi.useImportNotesMutation();
  const [exportNotes] = notesApi.useExportNotesMutation();
  const hasNotes = !!counts?.total;

  useEffect(() => {
    dispatch(syncNotes());
    const interval = setInterval(() => dispatch(syncNotes()), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [dispatch]);

  const createNote = (body = ''): void =>
    navigation.navigate('NoteEditor', {
      id: cryptography.generateUuid(),
      draft: { body, tags: tag ? [tag] : [] },
    });

  useOnOpen(({ recordId, content }) => {
    if (recordId) {
      navigation.navigate('NoteEditor', { id: recordId });
    } else if (content?.type === 'text') {
      createNote(content.text);
    }
  });

  const startImport = (): Promise<unknown> =>
    importNotes(ownerId)
      .unwrap()
      .catch(error =>
        getErrorDetails(error).code === 'file_too_large'
          ? showToast({ message: t('import.limit') })
          : showError(error),
      );

  const menu = [
    { label: t('importFiles'), icon: Upload, onPress: startImport },
    ...(hasNotes
      ? [
          {
            label: t('exportAll'),
            icon: Download,
            onPress: () => exportNotes({ ownerId }).unwrap().catch(showError),
          },
        ]
      : []),
    {
      label: t('trash'),
      icon: Trash,
      onPress: () => navigation.navigate('NoteTrash'),
    },
  ];

  return (
    <MiniAppScreen isScrollable={false} menu={menu}>
      <TrackerList
        query={notes}
        header={
          <>
            {hasNotes && (
              <SearchField
                label={t('search')}
                value={query}
                onChange={setQuery}
              />
            )}
            {tags.length > 0 && (
              <ChipGroup
                label={t('tags')}
                options={[
                  { value: '', label: tCommon('all') },
                  ...tags.map(name => ({ value: name, label: name })),
                ]}
                value={tag}
                onChange={setSelectedTag}
              />
            )}
            {counts && <SyncStatus counts={counts} />}
            {importResult.isLoading && (
              <Banner icon={Upload} message={t('import.running')} />
            )}
          </>
        }
        getSection={note => ({
          title: formatRelativeDate(
            toCalendarDate(new Date(note.updatedAt)),
            today,
          ),
        })}
        renderRow={note => (
          <SwipeToDeleteRow
            title={note.title || t('untitled')}
            subtitle={
              note.syncState === 'rejected' ? t('notSynced') : note.excerpt
            }
            subtitleTone={note.syncState === 'rejected' ? 'warning' : 'muted'}
            trailing={
              note.syncState === 'rejected' && (
                <Icon icon={CloudAlert} tone="warning" />
              )
            }
            onPress={() => navigation.navigate('NoteEditor', { id: note.id })}
            onDelete={() => trashNote({ ownerId, id: note.id })}
          />
        )}
        emptyState={
          hasNotes ? (
            <NoMatchesState />
          ) : (
            <TrackerEmptyState message={t('emptyMessage')} onAdd={createNote}>
              <Button
                variant="plain"
                label={t('importFiles')}
                onPress={startImport}
              />
            </TrackerEmptyState>
          )
        }
      />
      {hasNotes && <AddButton onPress={createNote} />}
      {importResult.data && (
        <ImportReportSheet
          report={importResult.data}
          onClose={importResult.reset}
        />
      )}
    </MiniAppScreen>
  );
}
