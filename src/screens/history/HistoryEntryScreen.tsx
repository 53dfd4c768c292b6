import Trash2Icon from 'lucide-react-native/icons/trash-2';
import React, { useState } from 'react';
import { ErrorState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { useShowError } from '@/components/Toast';
import { useLoaded } from '@/components/use-loaded';
import { useMiniApp } from '@/features/catalog/catalog-context';
import type { ResultPresenter } from '@/features/catalog/contributions';
import type { RootScreenProps } from '@/features/catalog/routes';
import {
  useGetHistoryEntryQuery,
  useSaveHistoryEntryMutation,
} from '@/features/history/history-api';
import type { HistoryEntry } from '@/features/history/schema';
import { FileActionBar } from '@/features/send-to/FileActionBar';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { useCommonTranslate } from '@/i18n/common';
import { useLanguage } from '@/i18n/translations';
import { useDeleteHistoryEntry } from './hooks/use-delete-history-entry';

interface SavedResultProps {
  entry: HistoryEntry;
  title: string;
  presenter: ResultPresenter<unknown>;
  onDelete(): void;
}

function SavedResult({
  entry,
  title,
  presenter,
  onDelete,
}: SavedResultProps): React.JSX.Element {
  const t = useCommonTranslate();
  const showError = useShowError();
  const [saveHistoryEntry] = useSaveHistoryEntryMutation();
  // Held here too, since an edited field cannot wait for the database on each keystroke.
  const [result, setResult] = useState(entry.result);

  const changeResult = (newResult: unknown): void => {
    setResult(newResult);
    saveHistoryEntry({
      ...entry,
      ...presenter.summarize(newResult),
      result: newResult,
    })
      .unwrap()
      .catch(showError);
  };

  return (
    <Screen
      title={title}
      actions={
        <IconButton icon={Trash2Icon} label={t('delete')} onPress={onDelete} />
      }
      footer={
        entry.file ? (
          <FileActionBar file={entry.file} />
        ) : (
          <TextActionBar text={entry.text} />
        )
      }
    >
      <presenter.View
        result={result}
        file={entry.file}
        attachmentName={entry.attachmentName ?? undefined}
        onChange={changeResult}
      />
    </Screen>
  );
}

/** Opens on every plan, whichever tool made the result. */
export function HistoryEntryScreen({
  navigation,
  route,
}: RootScreenProps<'HistoryEntry'>): React.JSX.Element {
  const language = useLanguage();
  const deleteEntry = useDeleteHistoryEntry();
  const {
    data: entry,
    error,
    refetch,
  } = useGetHistoryEntryQuery(route.params.id);
  const miniApp = useMiniApp(entry?.miniAppId);
  const presenter = useLoaded(miniApp?.loadResultPresenter);
  if (!entry || !miniApp || !presenter) {
    return (
      <Screen>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <ListSkeleton />
        )}
      </Screen>
    );
  }
  return (
    <SavedResult
      entry={entry}
      title={miniApp.name[language]}
      presenter={presenter}
      onDelete={async () => (await deleteEntry(entry)) && navigation.goBack()}
    />
  );
}
