import React from 'react';
import { ScrollView } from 'react-native';
import { RowGroup } from '@/components/Card';
import { NoMatchesState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { searchMiniApps } from '@/features/catalog/filter-mini-apps';
import type { MiniAppManifest } from '@/features/catalog/manifest';
import { MiniAppIcon } from '@/features/catalog/MiniAppIcon';
import { useRootNavigation } from '@/features/catalog/routes';
import { useListHistoryInfiniteQuery } from '@/features/history/history-api';
import {
  MAX_RESULTS_PER_SOURCE,
  useSearchRecordsQuery,
} from '@/features/search/search-api';
import { useFormatters, useLanguage } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { TileCard } from '../components/MiniAppTile';
import { useTranslate } from '../locales';

interface SearchResultsProps {
  miniApps: MiniAppManifest[];
  query: string;
}

export function SearchResults({
  miniApps,
  query,
}: SearchResultsProps): React.JSX.Element {
  const t = useTranslate();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const navigation = useRootNavigation();
  const tools = searchMiniApps(miniApps, query, language);
  const { data: records = [], isLoading } = useSearchRecordsQuery(query);
  const historyEntries =
    useListHistoryInfiniteQuery({ query }).data?.pages[0].slice(
      0,
      MAX_RESULTS_PER_SOURCE,
    ) ?? [];
  const getMiniApp = (id: string): MiniAppManifest =>
    miniApps.find(miniApp => miniApp.id === id)!;
  const hasData = records.length + historyEntries.length > 0;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-4 pb-4"
    >
      {tools.length > 0 && (
        <Section title={t('tools')}>
          <TileCard miniApps={tools} />
        </Section>
      )}
      {hasData && (
        <Section title={t('yourData')}>
          <RowGroup>
            {records.map(({ miniAppId, recordId, title, detail, value }) => (
              <ListRow
                key={`${miniAppId}/${recordId}`}
                leading={<MiniAppIcon miniApp={getMiniApp(miniAppId)} />}
                title={title}
                subtitle={[getMiniApp(miniAppId).name[language], detail]
                  .filter(Boolean)
                  .join(' · ')}
                trailing={
                  value ? (
                    <Text weight="semibold" isNumeric>
                      {value}
                    </Text>
                  ) : undefined
                }
                hasChevron={!value}
                onPress={() =>
                  navigation.navigate('MiniApp', { id: miniAppId, recordId })
                }
              />
            ))}
            {historyEntries.map(({ id, miniAppId, title, createdAt }) => (
              <ListRow
                key={id}
                leading={<MiniAppIcon miniApp={getMiniApp(miniAppId)} />}
                title={title}
                subtitle={`${t('history')} · ${formatDate(
                  toCalendarDate(new Date(createdAt)),
                  'short',
                )}`}
                hasChevron
                onPress={() => navigation.navigate('HistoryEntry', { id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {tools.length === 0 && !hasData && !isLoading && <NoMatchesState />}
    </ScrollView>
  );
}
