import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import React, { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BarChart } from '@/components/charts/BarChart';
import { ErrorState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { ListSkeleton } from '@/components/Skeleton';
import { StatTiles } from '@/components/StatTiles';
import { useShowError } from '@/components/Toast';
import {
  getMiniAppColor,
  useCurrentMiniApp,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { useFormatters } from '@/i18n/translations';
import { addDays } from '@/lib/dates';
import { PermissionBanner } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { focusApi } from './api';
import { SettingsSheet } from './components/SettingsSheet';
import { TimerDial } from './components/TimerDial';
import { formatMinutes, sumMinutes } from './focus-time';
import { useTranslate } from './locales';
import type { TimerCommand } from './timer';

export function FocusTimerScreen(): React.JSX.Element {
  const t = useTranslate();
  const { formatDate, formatNumber } = useFormatters();
  const { haptics } = useServices();
  const miniApp = useCurrentMiniApp();
  const exportAction = useExportAction(miniApp);
  const showError = useShowError();
  const today = useToday();
  const { status, requestPermission } = usePermission('notifications');
  const weekDates = [-6, -5, -4, -3, -2, -1, 0].map(dayCount =>
    addDays(today, dayCount),
  );
  const { data, error, refetch } = focusApi.useGetFocusStateQuery(weekDates[0]);
  const [runFocusCommand] = focusApi.useRunFocusCommandMutation();
  const [isConfiguring, setIsConfiguring] = useState(false);

  if (!data) {
    return (
      <MiniAppScreen>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <ListSkeleton />
        )}
      </MiniAppScreen>
    );
  }

  const { timer, sessions } = data;
  const isRunning = timer.endsAt !== null;
  const isStarted = timer.durationMs !== null;
  const todaySessions = sessions.filter(session => session.date === today);
  const bars = weekDates.map(date => {
    const minutes = sumMinutes(
      sessions.filter(session => session.date === date),
    );
    return {
      label: formatDate(date, 'weekday'),
      value: minutes,
      valueText: formatMinutes(minutes),
      isHighlighted: date === today,
    };
  });

  const runCommand = (command: TimerCommand): Promise<unknown> =>
    runFocusCommand(command).unwrap().catch(showError);
  const startTimer = async (): Promise<void> => {
    haptics.playFeedback('selection');
    await runCommand({ type: 'start' });
    await requestPermission();
  };
  const finishPhase = (): void => {
    haptics.playFeedback('success');
    runCommand({ type: 'advance' });
  };

  return (
    <MiniAppScreen
      menu={[exportAction]}
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label={t('settingsTitle')}
          onPress={() => setIsConfiguring(true)}
        />
      }
      footer={
        <View className="flex-row items-center gap-3">
          <IconButton
            icon={RotateCcw}
            label={t('reset')}
            isDisabled={!isStarted && timer.roundCount === 0}
            onPress={() => runCommand({ type: 'reset' })}
          />
          <View className="flex-1">
            {isRunning ? (
              <Button
                icon={Pause}
                label={t('pause')}
                onPress={() => runCommand({ type: 'pause' })}
              />
            ) : (
              <Button
                icon={Play}
                label={t(isStarted ? 'resume' : 'start')}
                onPress={startTimer}
              />
            )}
          </View>
          <IconButton
            icon={SkipForward}
            label={t('skip')}
            isDisabled={!isStarted}
            onPress={() => runCommand({ type: 'skip' })}
          />
        </View>
      }
    >
      {isRunning && <PermissionBanner name="notifications" status={status} />}
      <TimerDial timer={timer} onPhaseEnd={finishPhase} />
      <StatTiles
        stats={[
          {
            value: formatMinutes(sumMinutes(todaySessions)),
            label: t('focusToday'),
          },
          {
            value: formatNumber(todaySessions.length),
            label: t('sessionsToday'),
          },
        ]}
      />
      <Section
        title={t('lastWeek')}
        trailing={formatMinutes(sumMinutes(sessions))}
      >
        <Card>
          <BarChart bars={bars} color={getMiniAppColor(miniApp)} />
        </Card>
      </Section>
      <SettingsSheet
        settings={timer}
        isOpen={isConfiguring}
        onChange={settings => runCommand({ type: 'configure', settings })}
        onClose={() => setIsConfiguring(false)}
      />
    </MiniAppScreen>
  );
}
