import ScanLine from 'lucide-react-native/icons/scan-line';
import React from 'react';
import { EmptyState } from '@/components/EmptyState';
import { IconCircle } from '@/components/IconCircle';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { formatRelativeDate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { useToday } from '@/services/use-today';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { CATEGORY_COLORS } from '@/theme/tokens';
import {
  useDeleteScanMutation,
  useListScansInfiniteQuery,
  useSaveScanMutation,
} from './api';
import { CONTENT_ICONS } from './content-icons';
import { useTranslate } from './locales';
import { classifyScan } from './scan-content';
import type { Scan } from './schema';

interface ScanHistoryProps {
  onOpen(scan: Scan): void;
}

export function ScanHistory({ onOpen }: ScanHistoryProps): React.JSX.Element {
  const t = useTranslate();
  const today = useToday();
  const { formatTime } = useFormatters();
  const query = useListScansInfiniteQuery();
  const deleteScan = useDeleteWithUndo(
    useDeleteScanMutation()[0],
    useSaveScanMutation()[0],
  );
  return (
    <TrackerList<Scan>
      query={query}
      getSection={scan => ({
        title: formatRelativeDate(
          toCalendarDate(new Date(scan.scannedAt)),
          today,
        ),
      })}
      renderRow={scan => {
        const { type, title } = classifyScan(scan);
        return (
          <SwipeToDeleteRow
            leading={
              <IconCircle
                icon={CONTENT_ICONS[type]}
                color={CATEGORY_COLORS.utilities}
              />
            }
            title={title || t(`types.${type}`)}
            subtitle={`${t(`types.${type}`)} · ${formatTime(
              new Date(scan.scannedAt),
            )}`}
            hasChevron
            onPress={() => onOpen(scan)}
            onDelete={() => deleteScan(scan)}
          />
        );
      }}
      emptyState={
        <EmptyState
          icon={ScanLine}
          color={CATEGORY_COLORS.utilities}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      }
    />
  );
}
