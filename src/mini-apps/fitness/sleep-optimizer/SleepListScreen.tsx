import React from 'react';
import { AddButton } from '@/components/AddButton';
import { IconCircle } from '@/components/IconCircle';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { useCurrentMiniApp } from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { formatRelativeDate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { useToday } from '@/services/use-today';
import { getRatingName, RATING_STYLES } from '@/templates/tracker/RatingPicker';
import { TrackerEmptyState } from '@/templates/tracker/TrackerEmptyState';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { api } from './api';
import { useTranslate } from './locales';
import type { SleepScreenProps } from './routes';
import { countMinutes, formatMinutes } from './sleep';
import { SleepSummary } from './SleepSummary';

export function SleepListScreen({
  navigation,
}: SleepScreenProps<'SleepList'>): React.JSX.Element {
  const t = useTranslate();
  const { formatTime } = useFormatters();
  const today = useToday();
  const logs = api.useListSleepLogsInfiniteQuery();
  const deleteLog = useDeleteWithUndo(
    api.useDeleteSleepLogMutation()[0],
    api.useSaveSleepLogMutation()[0],
  );
  const previousLog = logs.data?.pages[0][0];
  const addLog = (): void => navigation.navigate('SleepForm', { previousLog });
  return (
    <MiniAppScreen
      isScrollable={false}
      menu={[useExportAction(useCurrentMiniApp())]}
    >
      <TrackerList
        query={logs}
        header={previousLog && <SleepSummary />}
        getSection={() => ({ title: t('history') })}
        renderRow={log => (
          <SwipeToDeleteRow
            leading={<IconCircle {...RATING_STYLES[log.quality - 1]} />}
            title={formatRelativeDate(log.date, today)}
            subtitle={`${formatTime(new Date(log.bedAt))} – ${formatTime(
              new Date(log.wakeAt),
            )} · ${getRatingName(log.quality)}`}
            trailing={formatMinutes(countMinutes(log))}
            onPress={() => navigation.navigate('SleepForm', { log })}
            onDelete={() => deleteLog(log)}
          />
        )}
        emptyState={<TrackerEmptyState message={t('empty')} onAdd={addLog} />}
      />
      {previousLog && <AddButton onPress={addLog} />}
    </MiniAppScreen>
  );
}
