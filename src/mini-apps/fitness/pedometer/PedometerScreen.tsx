import { useIsFocused } from '@react-navigation/native';
import React, { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { ListSkeleton } from '@/components/Skeleton';
import { StatTiles } from '@/components/StatTiles';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import {
  getMiniAppColor,
  useCurrentMiniApp,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { formatRelativeDate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { addDays } from '@/lib/dates';
import { PermissionDeniedState } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import { useIsForeground } from '@/services/use-is-foreground';
import { useToday } from '@/services/use-today';
import { usePreference } from '@/store/preferences';
import { GoalRing } from '@/templates/tracker/GoalRing';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { WeekChart } from '@/templates/tracker/WeekChart';
import { api } from './api';
import { useTranslate } from './locales';
import { STEP_GOAL } from './sync-steps';

const REFRESH_INTERVAL_MS = 5000;
// Averages for an adult.
const KILOMETERS_PER_STEP = 0.00075;
const KCAL_PER_STEP = 0.04;
const KILOMETERS_PER_MILE = 1.609344;

export function PedometerScreen(): React.JSX.Element {
  const t = useTranslate();
  const { locale, formatNumber } = useFormatters();
  const miniApp = useCurrentMiniApp();
  const color = getMiniAppColor(miniApp);
  const today = useToday();
  const { status, requestPermission } = usePermission('motion');
  const isFocused = useIsFocused();
  const isCounting = useIsForeground() && isFocused && status === 'granted';
  const [goal, setGoal] = usePreference(STEP_GOAL);
  const [hasSensor, setHasSensor] = useState(true);
  const [copySteps] = api.useSyncStepsMutation();
  const days = api.useListStepDaysInfiniteQuery();
  const menu = [useExportAction(miniApp)];

  useEffect(() => {
    if (!isCounting) {
      return;
    }
    const refreshSteps = async (): Promise<void> =>
      setHasSensor((await copySteps()).data !== false);
    refreshSteps();
    const interval = setInterval(refreshSteps, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isCounting, copySteps]);

  if (status === 'undetermined') {
    return (
      <MiniAppScreen menu={menu}>
        <EmptyState
          icon={miniApp.icon}
          color={color}
          title={t('startTitle')}
          message={t('startMessage')}
        >
          <Button label={t('start')} onPress={requestPermission} />
        </EmptyState>
      </MiniAppScreen>
    );
  }
  if (status === 'denied' || status === 'unavailable' || !hasSensor) {
    return (
      <MiniAppScreen menu={menu}>
        <PermissionDeniedState
          name="motion"
          status={hasSensor ? status : 'unavailable'}
          color={color}
        />
      </MiniAppScreen>
    );
  }

  const week =
    days.data?.pages[0].filter(day => day.date > addDays(today, -7)) ?? [];
  const totals = Object.fromEntries(week.map(day => [day.date, day.steps]));
  const steps = totals[today] ?? 0;
  const kilometers = steps * KILOMETERS_PER_STEP;
  const stats = [
    {
      label: t('distance'),
      value: /-(US|GB)$/.test(locale)
        ? `${formatNumber(kilometers / KILOMETERS_PER_MILE, 1)} mi`
        : `${formatNumber(kilometers, 1)} km`,
    },
    { label: 'kcal', value: formatNumber(steps * KCAL_PER_STEP) },
    {
      label: t('goalsMet'),
      value: String(week.filter(day => day.steps >= day.goal).length),
    },
  ];
  return (
    <MiniAppScreen menu={menu} isScrollable={false}>
      <TrackerList
        query={days}
        header={
          <>
            <GoalRing
              progress={steps / goal}
              valueText={formatNumber(steps)}
              goalText={t('ofGoal', { goal: formatNumber(goal) })}
            />
            <StatTiles stats={stats} />
            <WeekChart totals={totals} goal={goal} formatValue={formatNumber} />
            <RowGroup>
              <ListRow
                title={t('goal')}
                control={
                  <Stepper
                    label={t('goal')}
                    value={goal}
                    valueText={formatNumber(goal)}
                    min={1000}
                    max={40_000}
                    step={500}
                    onChange={setGoal}
                  />
                }
              />
            </RowGroup>
          </>
        }
        getSection={() => ({ title: t('history') })}
        renderRow={day => (
          <ListRow
            title={formatRelativeDate(day.date, today)}
            trailing={
              <Text
                isNumeric
                weight="semibold"
                tone={day.steps >= day.goal ? 'success' : 'muted'}
              >
                {formatNumber(day.steps)}
              </Text>
            }
          />
        )}
        emptyState={<ListSkeleton />}
      />
    </MiniAppScreen>
  );
}
