import Trash from 'lucide-react-native/icons/trash-2';
import React from 'react';
import { ErrorState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { useLoadedComponent } from '@/components/use-loaded-component';
import { useMiniApp } from '@/features/catalog/catalog-context';
import type { RootScreenProps } from '@/features/catalog/routes';
import { useGetHistoryEntryQuery } from '@/features/history/history-api';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { useCommonTranslate } from '@/i18n/common';
import { useLanguage } from '@/i18n/translations';
import { useDeleteHistoryEntry } from './hooks/use-delete-history-entry';

/** Opens on every plan, whichever tool made the result. */
export function HistoryEntryScreen({
  navigation,
  route,
}: RootScreenProps<'HistoryEntry'>): React.JSX.Element {
  const t = useCommonTranslate();
  const language = useLanguage();
  const deleteEntry = useDeleteHistoryEntry();
  const {
    data: entry,
    error,
    refetch,
  } = useGetHistoryEntryQuery(route.params.id);
  const miniApp = useMiniApp(entry?.miniAppId);
  const ResultView = useLoadedComponent(miniApp?.loadResultView);

  if (!entry || !ResultView) {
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
    <Screen
      title={miniApp?.name[language]}
      actions={
        <IconButton
          icon={Trash}
          label={t('delete')}
          onPress={async () =>
            (await deleteEntry(entry)) && navigation.goBack()
          }
        />
      }
      footer={<TextActionBar text={entry.text} />}
    >
      <ResultView
        result={entry.result as never}
        attachmentName={entry.attachmentName ?? undefined}
      />
    </Screen>
  );
}
