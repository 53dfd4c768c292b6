import React, { useState } from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/AddButton';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { ChipGroup } from '@/components/Chips';
import { IconCircle } from '@/components/IconCircle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { Text } from '@/components/Text';
import { useLockAction } from '@/features/app-lock/optional-lock';
import { useCurrentMiniApp } from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { formatRelativeDate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { useToday } from '@/services/use-today';
import { type Preference, usePreference } from '@/store/preferences';
import { TrackerEmptyState } from '@/templates/tracker/TrackerEmptyState';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { api } from './api';
import { useTranslate } from './locales';
import type { VitalScreenProps } from './routes';
import type { Vital } from './schema';
import {
  convertVital,
  formatVital,
  VITAL_KINDS,
  type VitalType,
} from './vitals';

const UNIT_BY_TYPE: Preference<Partial<Record<VitalType, string>>> = {
  key: 'health-tracker.units',
  defaultValue: {},
};

interface TrendCardProps {
  /** Newest first; at least one. */
  readings: Vital[];
  unit: string;
}

function TrendCard({ readings, unit }: TrendCardProps): React.JSX.Element {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const [latest, oldest] = [readings[0], readings[readings.length - 1]];
  const listPoints = (partIndex: number): { x: number; y: number }[] =>
    readings
      .map(vital => ({
        x: vital.at,
        y: Number(convertVital(vital, unit)[partIndex]),
      }))
      .reverse();
  const formatDay = ({ at }: Vital): string =>
    formatDate(toCalendarDate(new Date(at)));
  return (
    <Card className="gap-3">
      <View>
        <Text variant="secondary" tone="muted">
          {t('latest')}
        </Text>
        <Text variant="figure">{formatVital(latest, unit)}</Text>
      </View>
      <LineChart
        points={listPoints(0)}
        comparisonPoints={latest.type === 'bp' ? listPoints(1) : undefined}
        color={CATEGORY_COLORS.health}
        label={t('trend', {
          from: formatVital(oldest, unit),
          to: formatVital(latest, unit),
        })}
        axisLabels={[formatDay(oldest), formatDay(latest)]}
      />
    </Card>
  );
}

export function VitalListScreen({
  navigation,
}: VitalScreenProps<'VitalList'>): React.JSX.Element {
  const t = useTranslate();
  const { locale, formatTime } = useFormatters();
  const today = useToday();
  const [type, setType] = useState<VitalType>('weight');
  const [unitByType, setUnitByType] = usePreference(UNIT_BY_TYPE);
  const vitals = api.useListVitalsInfiniteQuery(type);
  const deleteVital = useDeleteWithUndo(
    api.useDeleteVitalMutation()[0],
    api.useSaveVitalMutation()[0],
  );
  const units = Object.keys(VITAL_KINDS[type].units);
  const unit =
    unitByType[type] ??
    (type === 'weight' && locale.endsWith('-US') ? 'lb' : units[0]);
  // Only `currentData` is of the selected type, and so convertible to its unit.
  const readings = vitals.currentData?.pages[0] ?? [];
  const addVital = (): void => navigation.navigate('VitalForm', { type, unit });

  return (
    <MiniAppScreen
      isScrollable={false}
      menu={[useExportAction(useCurrentMiniApp()), useLockAction()]}
    >
      <TrackerList
        query={{ ...vitals, data: vitals.currentData }}
        header={
          <>
            <ChipGroup
              label={t('type')}
              options={(Object.keys(VITAL_KINDS) as VitalType[]).map(value => ({
                value,
                label: t(`types.${value}`),
              }))}
              value={type}
              onChange={setType}
            />
            {readings.length > 0 && (
              <TrendCard readings={readings} unit={unit} />
            )}
            {units.length > 1 && (
              <SegmentedControl
                label={t('unit')}
                options={units.map(value => ({ value, label: value }))}
                value={unit}
                onChange={value =>
                  setUnitByType({ ...unitByType, [type]: value })
                }
              />
            )}
          </>
        }
        getSection={() => ({ title: t('readings') })}
        renderRow={vital => (
          <SwipeToDeleteRow
            leading={
              <IconCircle
                icon={VITAL_KINDS[type].icon}
                color={CATEGORY_COLORS.health}
              />
            }
            title={formatVital(vital, unit)}
            subtitle={`${formatRelativeDate(
              toCalendarDate(new Date(vital.at)),
              today,
            )} · ${formatTime(new Date(vital.at))}`}
            onPress={() =>
              navigation.navigate('VitalForm', {
                type,
                unit: vital.unit,
                vital,
              })
            }
            onDelete={() => deleteVital(vital)}
          />
        )}
        emptyState={<TrackerEmptyState message={t('empty')} onAdd={addVital} />}
      />
      {readings.length > 0 && <AddButton onPress={addVital} />}
    </MiniAppScreen>
  );
}
