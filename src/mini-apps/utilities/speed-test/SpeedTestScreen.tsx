import React, { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Banner, OfflineBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StatTiles } from '@/components/StatTiles';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { Text } from '@/components/Text';
import { useCurrentMiniApp } from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { useRequireSignIn } from '@/features/session/use-require-sign-in';
import {
  describeError,
  formatRelativeDate,
  useCommonTranslate,
} from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { useIsForeground } from '@/services/use-is-foreground';
import { useToday } from '@/services/use-today';
import { useIsOnline } from '@/store/connectivity';
import { useAppDispatch } from '@/store/store';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { CATEGORY_COLORS } from '@/theme/tokens';
import {
  useDeleteSpeedResultMutation,
  useListSpeedResultsInfiniteQuery,
  useSaveSpeedResultMutation,
} from './api';
import { useTranslate } from './locales';
import { runSpeedTest, type SpeedProgress } from './run-speed-test';
import type { SpeedResult } from './schema';
import { SpeedGauge } from './SpeedGauge';

const TILE_ROWS = [
  [
    { label: 'download', field: 'downloadMbps' },
    { label: 'upload', field: 'uploadMbps' },
  ],
  [
    { label: 'ping', field: 'pingMs' },
    { label: 'jitter', field: 'jitterMs' },
  ],
] as const;

export function SpeedTestScreen(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatNumber, formatTime } = useFormatters();
  const { clock, cryptography, haptics } = useServices();
  const dispatch = useAppDispatch();
  const today = useToday();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const requireSignIn = useRequireSignIn();
  const exportAction = useExportAction(useCurrentMiniApp());
  const query = useListSpeedResultsInfiniteQuery();
  const [saveResult] = useSaveSpeedResultMutation();
  const deleteResult = useDeleteWithUndo(
    useDeleteSpeedResultMutation()[0],
    saveResult,
  );
  const [progress, setProgress] = useState<SpeedProgress>();
  const [selectedId, setSelectedId] = useState<string>();
  const [error, setError] = useState<unknown>();
  const activeController = useRef<AbortController>(undefined);

  // Time in the background would count as a slow link.
  useEffect(() => () => activeController.current?.abort(), [isForeground]);

  const startTest = async (): Promise<void> => {
    const controller = (activeController.current = new AbortController());
    const { signal } = controller;
    setError(undefined);
    try {
      const measurements = await dispatch(
        runSpeedTest(signal, update => !signal.aborted && setProgress(update)),
      );
      await saveResult({
        ...measurements,
        id: cryptography.generateUuid(),
        testedAt: clock.getNow().getTime(),
      }).unwrap();
      setSelectedId(undefined);
      haptics.playFeedback('success');
    } catch (cause) {
      setError(signal.aborted ? undefined : cause);
    } finally {
      // After one stream has failed, this stops the others.
      controller.abort();
      setProgress(undefined);
    }
  };

  const results = query.data?.pages.flat() ?? [];
  const shown =
    progress ?? results.find(({ id }) => id === selectedId) ?? results.at(0);
  const isUploading = progress?.phase === 'upload';
  const formatValue = (value: number | undefined, unit: string): string =>
    value === undefined
      ? '–'
      : `${formatNumber(value, value < 100 ? 1 : 0)} ${unit}`;

  return (
    <MiniAppScreen
      isScrollable={false}
      menu={[exportAction]}
      footer={
        progress ? (
          <Button
            variant="secondary"
            label={tCommon('cancel')}
            onPress={() => activeController.current?.abort()}
          />
        ) : (
          <Button
            label={t('start')}
            isDisabled={!isOnline}
            onPress={() => requireSignIn(startTest)}
          />
        )
      }
    >
      <TrackerList<SpeedResult>
        query={query}
        header={
          <View className="gap-3">
            {!isOnline ? (
              <OfflineBanner />
            ) : (
              !!error && <Banner tone="danger" message={describeError(error)} />
            )}
            <Card className="pb-1">
              <SpeedGauge
                mbps={isUploading ? shown?.uploadMbps : shown?.downloadMbps}
                label={t(progress?.phase ?? 'download')}
                color={
                  isUploading ? CATEGORY_COLORS.ai : CATEGORY_COLORS.utilities
                }
              />
            </Card>
            {TILE_ROWS.map(row => (
              <View key={row[0].label} className="flex-row gap-3">
                {row.map(({ label, field }) => (
                  <View key={label} className="flex-1">
                    <StatTiles
                      stats={[
                        {
                          label: t(label),
                          value: formatValue(
                            shown?.[field],
                            field.endsWith('Ms') ? 'ms' : t('mbps'),
                          ),
                        },
                      ]}
                    />
                  </View>
                ))}
              </View>
            ))}
            <Text variant="secondary" tone="muted" className="px-1 text-center">
              {t('dataUse')}
            </Text>
          </View>
        }
        getSection={({ testedAt }) => ({
          title: formatRelativeDate(toCalendarDate(new Date(testedAt)), today),
        })}
        renderRow={result => (
          <SwipeToDeleteRow
            title={formatValue(result.downloadMbps, t('mbps'))}
            subtitle={`${t('upload')} ${formatValue(
              result.uploadMbps,
              t('mbps'),
            )} · ${t('ping')} ${formatNumber(result.pingMs)} ms`}
            trailing={formatTime(new Date(result.testedAt))}
            onPress={() => setSelectedId(result.id)}
            onDelete={() => deleteResult(result)}
          />
        )}
        emptyState={
          <Text tone="muted" className="p-4 text-center">
            {t('empty')}
          </Text>
        }
      />
    </MiniAppScreen>
  );
}
