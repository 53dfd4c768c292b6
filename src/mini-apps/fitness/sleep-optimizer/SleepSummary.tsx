import React, { useState } from 'react';
import { View } from 'react-native';
import { Card, RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StatTiles } from '@/components/StatTiles';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { addDays, toLocalInstant } from '@/lib/dates';
import { PermissionBanner } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import { useToday } from '@/services/use-today';
import { usePreference } from '@/store/preferences';
import { WeekChart } from '@/templates/tracker/WeekChart';
import { api } from './api';
import { useTranslate } from './locales';
import {
  computeSleepStats,
  formatMinutes,
  SLEEP_SETTINGS,
  suggestBedtime,
} from './sleep';

export function SleepSummary(): React.JSX.Element {
  const t = useTranslate();
  const { formatTime } = useFormatters();
  const today = useToday();
  const notifications = usePermission('notifications');
  const [settings, setSettings] = usePreference(SLEEP_SETTINGS);
  const [period, setPeriod] = useState<'7' | '30'>('7');
  const { data: logs = [] } = api.useListRecentSleepLogsQuery(today);
  const { goalMinutes, hasReminder } = settings;
  const stats = computeSleepStats(
    logs.filter(log => log.date > addDays(today, -Number(period))),
    goalMinutes,
  );
  const bedtime = suggestBedtime(logs, goalMinutes);

  const changeReminder = async (isOn: boolean): Promise<void> => {
    if (isOn) {
      await notifications.requestPermission();
    }
    setSettings({ ...settings, hasReminder: isOn });
  };

  return (
    <>
      <Card className="gap-3">
        <View>
          <Text variant="secondary" tone="muted">
            {t('average')}
          </Text>
          <Text variant="figure">{formatMinutes(stats.averageMinutes)}</Text>
        </View>
        <SegmentedControl
          label={t('period')}
          options={(['7', '30'] as const).map(value => ({
            value,
            label: t('nights', { number: value }),
          }))}
          value={period}
          onChange={setPeriod}
        />
      </Card>
      <StatTiles
        stats={[
          {
            label: t('regularity'),
            value: `± ${formatMinutes(stats.bedtimeSpreadMinutes)}`,
          },
          { label: t('debt'), value: formatMinutes(stats.debtMinutes) },
        ]}
      />
      <WeekChart
        totals={stats.minutesByDate}
        goal={goalMinutes}
        formatValue={formatMinutes}
      />
      <RowGroup>
        <ListRow
          title={t('goal')}
          control={
            <Stepper
              label={t('goal')}
              value={goalMinutes}
              valueText={formatMinutes(goalMinutes)}
              min={300}
              max={720}
              step={15}
              onChange={value =>
                setSettings({ ...settings, goalMinutes: value })
              }
            />
          }
        />
        <ListRow
          title={t('suggestion')}
          subtitle={bedtime ? undefined : t('suggestionHint')}
          trailing={bedtime && formatTime(toLocalInstant(today, bedtime))}
        />
        {!!bedtime && (
          <SwitchRow
            title={t('reminder')}
            value={hasReminder}
            onChange={changeReminder}
          />
        )}
      </RowGroup>
      {hasReminder && (
        <PermissionBanner name="notifications" status={notifications.status} />
      )}
    </>
  );
}
