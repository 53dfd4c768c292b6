import meanBy from 'lodash-es/meanBy';
import React, { useState } from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/AddButton';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import {
  type CalendarMark,
  MonthCalendar,
} from '@/components/charts/MonthCalendar';
import { IconCircle } from '@/components/IconCircle';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { Text } from '@/components/Text';
import { useLockAction } from '@/features/app-lock/optional-lock';
import {
  useCurrentMiniApp,
  useOnOpen,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { formatRelativeDate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { type CalendarDate, getMonth } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { getRatingName, RATING_STYLES } from '@/templates/tracker/RatingPicker';
import { TrackerEmptyState } from '@/templates/tracker/TrackerEmptyState';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { api } from './api';
import { useTranslate } from './locales';
import type { JournalScreenProps } from './routes';
import type { JournalEntry } from './schema';

function MoodOverview({
  onPressDate,
}: {
  onPressDate(date: CalendarDate): void;
}): React.JSX.Element {
  const t = useTranslate();
  const { formatNumber } = useFormatters();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const { data: moods = [] } = api.useListMoodsQuery(month);
  const averageText =
    moods.length > 0
      ? t('outOfFive', { value: formatNumber(meanBy(moods, 'mood'), 1) })
      : '–';

  const getMark = (date: CalendarDate): CalendarMark | undefined => {
    const rating = Math.round(moods.find(day => day.date === date)?.mood ?? 0);
    return rating
      ? { color: RATING_STYLES[rating - 1].color, label: getRatingName(rating) }
      : undefined;
  };

  return (
    <>
      <Card className="gap-2">
        <View>
          <Text variant="secondary" tone="muted">
            {t('averageMood')}
          </Text>
          <Text variant="figure">{averageText}</Text>
        </View>
        {moods.length > 1 && (
          <LineChart
            points={moods.map(({ date, mood }) => ({
              x: Number(date.slice(8)),
              y: mood,
            }))}
            color={CATEGORY_COLORS.health}
            height={70}
            label={`${t('averageMood')}: ${averageText}`}
          />
        )}
      </Card>
      <MonthCalendar
        month={month}
        today={today}
        color={CATEGORY_COLORS.health}
        getMark={getMark}
        onChangeMonth={setMonth}
        onPressDate={onPressDate}
      />
    </>
  );
}

export function JournalListScreen({
  navigation,
}: JournalScreenProps<'JournalList'>): React.JSX.Element {
  const t = useTranslate();
  const { clock, cryptography } = useServices();
  const today = useToday();
  const entries = api.useListJournalEntriesInfiniteQuery();
  const [findEntry] = api.useLazyFindJournalEntryQuery();
  const deleteEntry = useDeleteWithUndo(
    api.useDeleteJournalEntryMutation()[0],
    api.useSaveJournalEntryMutation()[0],
  );
  const hasEntries = !!entries.data?.pages[0].length;

  const openEntry = (entry: JournalEntry): void =>
    navigation.navigate('JournalEntry', { entry });
  const addEntry = (date = today): void =>
    openEntry({
      id: cryptography.generateUuid(),
      date,
      createdAt: clock.getNow().getTime(),
      mood: 3,
      text: '',
      aiInsight: null,
      needsHelp: false,
      searchText: '',
    });
  const openDate = async (date: CalendarDate): Promise<void> => {
    const { data: entry } = await findEntry({ date });
    return entry ? openEntry(entry) : addEntry(date);
  };

  useOnOpen(async ({ recordId }) => {
    const entry = recordId && (await findEntry({ id: recordId })).data;
    if (entry) {
      openEntry(entry);
    }
  });

  return (
    <MiniAppScreen
      isScrollable={false}
      menu={[useExportAction(useCurrentMiniApp()), useLockAction()]}
    >
      <TrackerList
        query={entries}
        header={hasEntries && <MoodOverview onPressDate={openDate} />}
        getSection={({ date }) => ({ title: formatRelativeDate(date, today) })}
        renderRow={entry => (
          <SwipeToDeleteRow
            leading={<IconCircle {...RATING_STYLES[entry.mood - 1]} />}
            title={getRatingName(entry.mood)}
            subtitle={entry.text.slice(0, 200)}
            onPress={() => openEntry(entry)}
            onDelete={() => deleteEntry(entry)}
          />
        )}
        emptyState={<TrackerEmptyState message={t('empty')} onAdd={addEntry} />}
      />
      {hasEntries && <AddButton onPress={addEntry} />}
    </MiniAppScreen>
  );
}
