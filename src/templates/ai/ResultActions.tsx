import Bookmark from 'lucide-react-native/icons/bookmark';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import React from 'react';
import { useShowError, useShowToast } from '@/components/Toast';
import {
  useGetHistoryEntryQuery,
  useSaveHistoryEntryMutation,
} from '@/features/history/history-api';
import type { HistoryEntry } from '@/features/history/schema';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { useCommonTranslate } from '@/i18n/common';
import { useServices } from '@/services/services-context';
import { useIsOnline } from '@/store/connectivity';
import { useTranslate } from './locales';

interface ResultActionsProps {
  entry: Omit<HistoryEntry, 'createdAt'>;
  onRegenerate(): void;
}

export function ResultActions({
  entry,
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

  const saveResult = async (): Promise<void> => {
    await saveHistoryEntry({
      ...entry,
      createdAt: clock.getNow().getTime(),
    }).unwrap();
    haptics.playFeedback('success');
    showToast({ message: t('savedToHistory') });
  };

  return (
    <TextActionBar
      text={entry.text}
      extraActions={[
        {
          label: isSaved ? t('saved') : tCommon('save'),
          icon: Bookmark,
          isActive: isSaved,
          onPress: () => saveResult().catch(showError),
        },
        // Offline, a regeneration would only discard the result.
        {
          label: t('regenerate'),
          icon: RefreshCw,
          onPress: isOnline
            ? onRegenerate
            : () => showToast({ message: tCommon('errors.offline') }),
        },
      ]}
    />
  );
}
