import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import React, { useEffect, useEffectEvent } from 'react';
import { useShowError, useShowToast } from '@/components/Toast';
import {
  useGetHistoryEntryQuery,
  useSaveHistoryEntryMutation,
} from '@/features/history/history-api';
import type { HistoryEntry } from '@/features/history/schema';
import { FileActionBar } from '@/features/send-to/FileActionBar';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { useCommonTranslate } from '@/i18n/common';
import { useServices } from '@/services/services-context';
import { useIsOnline } from '@/store/connectivity';
import { useTranslate } from './locales';

interface ResultActionsProps {
  entry: Omit<HistoryEntry, 'createdAt'>;
  isSavedAutomatically?: boolean;
  onRegenerate(): void;
}

export function ResultActions({
  entry,
  isSavedAutomatically = false,
  onRegenerate,
}: ResultActionsProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { clock, haptics } = useServices();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const showError = useShowError();
  const isSaved = !!useGetHistoryEntryQuery(entry.id).currentData;
  const [saveHistoryEntry] = useSaveHistoryEntryMutation();
  const writeEntry = (): Promise<unknown> =>
    saveHistoryEntry({
      ...entry,
      createdAt: clock.getNow().getTime(),
    }).unwrap();

  const saveResult = async (): Promise<void> => {
    await writeEntry();
    haptics.playFeedback('success');
    showToast({ message: t('savedToHistory') });
  };

  // A saved result follows the user's later edits.
  const keepEntryCurrent = useEffectEvent(
    () => (isSaved || isSavedAutomatically) && writeEntry().catch(showError),
  );
  useEffect(() => void keepEntryCurrent(), [entry.result]);

  const extraActions = [
    {
      label: isSaved ? t('saved') : tCommon('save'),
      icon: BookmarkIcon,
      isActive: isSaved,
      onPress: () => saveResult().catch(showError),
    },
    // Offline, a regeneration would only discard the result.
    {
      label: t('regenerate'),
      icon: RefreshCwIcon,
      onPress: isOnline
        ? onRegenerate
        : () => showToast({ message: tCommon('errors.offline') }),
    },
  ];
  return entry.file ? (
    <FileActionBar file={entry.file} extraActions={extraActions} />
  ) : (
    <TextActionBar text={entry.text} extraActions={extraActions} />
  );
}
