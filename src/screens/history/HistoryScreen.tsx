import History from 'lucide-react-native/icons/history';
import React, { useState } from 'react';
import { EmptyState, NoMatchesState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { useMiniApps } from '@/features/catalog/catalog-context';
import { MiniAppIcon } from '@/features/catalog/MiniAppIcon';
import type { RootScreenProps } from '@/features/catalog/routes';
import { useListHistoryInfiniteQuery } from '@/features/history/history-api';
import { formatRelativeDate } from '@/i18n/common';
import { useFormatters, useLanguage } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { useToday } from '@/services/use-today';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useDeleteHistoryEntry } from './hooks/use-delete-history-entry';
import { useTranslate } from './locales';

export function HistoryScreen({
  navigation,
  route,
}: RootScreenProps<'History'>): React.JSX.Element {
  const t = useTranslate();
  const language = useLanguage();
  const { formatTime } = useFormatters();
  const today = useToday();
  const miniApps = useMiniApps();
  const deleteEntry = useDeleteHistoryEntry();
  const [query, setQuery] = useState('');
  const entries = useListHistoryInfiniteQuery({
    miniAppId: route.params?.miniAppId,
    query,
  });
  const hasSearch = query !== '' || entries.currentData?.pages[0].length !== 0;

  return (
    <Screen title={t('title')} isScrollable={false}>
      <TrackerList
        query={entries}
        header={
          hasSearch && (
            <SearchField
              label={t('search')}
              value={query}
              onChange={setQuery}
            />
          )
        }
        emptyState={
          query ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon={History}
              color={CATEGORY_COLORS.ai}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          )
        }
        getSection={entry => ({
          title: formatRelativeDate(
            toCalendarDate(new Date(entry.createdAt)),
            today,
          ),
        })}
        renderRow={entry => {
          const miniApp = miniApps.find(({ id }) => id === entry.miniAppId)!;
          return (
            <SwipeToDeleteRow
              leading={<MiniAppIcon miniApp={miniApp} />}
              title={entry.title}
              subtitle={`${miniApp.name[language]} · ${formatTime(
                new Date(entry.createdAt),
              )}`}
              hasChevron
              onPress={() =>
                navigation.navigate('HistoryEntry', { id: entry.id })
              }
              onDelete={() => deleteEntry(entry)}
            />
          );
        }}
      />
    </Screen>
  );
}
