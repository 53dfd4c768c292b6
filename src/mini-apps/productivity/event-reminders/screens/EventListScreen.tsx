import { useIsFocused } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import React, { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/AddButton';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { IconTile } from '@/components/IconTile';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { Text } from '@/components/Text';
import {
  getMiniAppColor,
  useCurrentMiniApp,
  useOnOpen,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { useFormatters } from '@/i18n/translations';
import { getMonth } from '@/lib/dates';
import { PermissionBanner } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import { useToday } from '@/services/use-today';
import { TrackerEmptyState } from '@/templates/tracker/TrackerEmptyState';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { eventApi } from '../api';
import { useTranslate } from '../locales';
import {
  describeCountdown,
  listOccurrences,
  type Occurrence,
} from '../occurrences';
import type { EventScreenProps } from '../routes';
import type { CalendarEvent } from '../schema';
import { useDeleteEvent } from '../use-delete-event';

const SOON_DAY_COUNT = 7;

export function EventListScreen({
  navigation,
}: EventScreenProps<'EventList'>): React.JSX.Element {
  const t = useTranslate();
  const { formatDate, formatMonth } = useFormatters();
  const miniApp = useCurrentMiniApp();
  const exportAction = useExportAction(miniApp);
  const today = useToday();
  const isFocused = useIsFocused();
  const { status, requestPermission } = usePermission('notifications');
  const deleteEvent = useDeleteEvent();
  const events = eventApi.useListEventsQuery();
  const [loadEvents] = eventApi.useLazyListEventsQuery();
  const occurrences = useMemo(
    () => events.data && listOccurrences(events.data, today),
    [events.data, today],
  );
  const nextOccurrence = occurrences?.find(({ daysLeft }) => daysLeft >= 0);
  const needsPermission =
    isFocused && !!nextOccurrence && status === 'undetermined';

  // Every event has a reminder, so the prompt follows the first one that is saved.
  useEffect(() => {
    if (needsPermission) {
      requestPermission();
    }
  }, [needsPermission, requestPermission]);

  const openForm = (event?: CalendarEvent): void =>
    navigation.navigate('EventForm', { event });
  useOnOpen(async ({ recordId }) => {
    const event =
      recordId && (await loadEvents()).data?.find(({ id }) => id === recordId);
    if (event) {
      openForm(event);
    }
  });

  if (occurrences?.length === 0) {
    return (
      <MiniAppScreen>
        <TrackerEmptyState message={t('emptyMessage')} onAdd={openForm} />
      </MiniAppScreen>
    );
  }

  const getIconProps = ({ repeat }: CalendarEvent) =>
    repeat === 'yearly'
      ? { icon: Cake, color: CATEGORY_COLORS.health }
      : { icon: miniApp.icon, color: getMiniAppColor(miniApp) };

  const renderRow = ({
    event,
    date,
    daysLeft,
    yearCount,
  }: Occurrence): React.JSX.Element => (
    <SwipeToDeleteRow
      leading={<IconCircle {...getIconProps(event)} />}
      title={event.title}
      subtitle={[
        formatDate(date, daysLeft < 0 ? 'medium' : 'short'),
        yearCount > 0 && t('yearCount', { count: yearCount }),
      ]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Badge
          label={describeCountdown(daysLeft)}
          tone={daysLeft >= 0 && daysLeft <= SOON_DAY_COUNT ? 'link' : 'muted'}
        />
      }
      onPress={() => openForm(event)}
      onDelete={() => deleteEvent(event)}
    />
  );

  return (
    <MiniAppScreen isScrollable={false} menu={[exportAction]}>
      <TrackerList
        query={{ ...events, data: occurrences }}
        header={
          nextOccurrence && (
            <>
              <Card accessible className="flex-row items-center gap-4">
                <IconTile {...getIconProps(nextOccurrence.event)} size={64} />
                <View className="flex-1">
                  <Text variant="title" isNumeric>
                    {describeCountdown(nextOccurrence.daysLeft)}
                  </Text>
                  <Text weight="medium" numberOfLines={2}>
                    {nextOccurrence.event.title}
                  </Text>
                  <Text variant="secondary" tone="muted">
                    {formatDate(nextOccurrence.date, 'full')}
                  </Text>
                </View>
              </Card>
              <PermissionBanner name="notifications" status={status} />
            </>
          )
        }
        getSection={({ date, daysLeft }) => ({
          title: daysLeft < 0 ? t('past') : formatMonth(getMonth(date)),
        })}
        renderRow={renderRow}
        emptyState={<></>}
      />
      <AddButton onPress={openForm} />
    </MiniAppScreen>
  );
}
