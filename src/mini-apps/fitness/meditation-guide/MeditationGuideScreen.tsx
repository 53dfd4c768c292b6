import type { LucideIcon } from 'lucide-react-native';
import Flower2Icon from 'lucide-react-native/icons/flower-2';
import TimerIcon from 'lucide-react-native/icons/timer';
import WindIcon from 'lucide-react-native/icons/wind';
import React, { useState } from 'react';
import { RowGroup } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StatTiles } from '@/components/StatTiles';
import { Stepper } from '@/components/Stepper';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { useCurrentMiniApp } from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { formatRelativeDate } from '@/i18n/common';
import { PermissionBanner } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { type Preference, usePreference } from '@/store/preferences';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { WeekChart } from '@/templates/tracker/WeekChart';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { ActiveSession } from './ActiveSession';
import { api } from './api';
import { useTranslate } from './locales';
import {
  BREATH_PATTERNS,
  getPracticeName,
  GUIDED_MINUTES,
  type PracticeId,
} from './practices';

const MINUTE_MS = 60_000;
const TIMER_MINUTES: Preference<number> = {
  key: 'meditation-guide.minutes',
  defaultValue: 5,
};

export function MeditationGuideScreen(): React.JSX.Element {
  const t = useTranslate();
  const { clock, cryptography } = useServices();
  const today = useToday();
  const showError = useShowError();
  const notifications = usePermission('notifications');
  const menu = [useExportAction(useCurrentMiniApp())];
  const [minutes, setMinutes] = usePreference(TIMER_MINUTES);
  const [tab, setTab] = useState<'practice' | 'history'>('practice');
  const sessions = api.useListMeditationSessionsInfiniteQuery();
  const { data: summary } = api.useGetMeditationSummaryQuery(today);
  const [saveSession] = api.useSaveMeditationSessionMutation();
  const [removeSession] = api.useDeleteMeditationSessionMutation();
  const deleteSession = useDeleteWithUndo(removeSession, saveSession);
  const activeSession = sessions.data?.pages[0].find(
    session => !session.isFinished,
  );

  const startSession = async (
    practiceId: PracticeId,
    durationMinutes: number,
  ): Promise<void> => {
    // The notification is what sounds the end while the screen is off.
    await notifications.requestPermission();
    const startedAt = clock.getNow().getTime();
    await saveSession({
      id: cryptography.generateUuid(),
      practiceId,
      date: today,
      startedAt,
      endsAt: startedAt + durationMinutes * MINUTE_MS,
      isFinished: false,
    })
      .unwrap()
      .catch(showError);
  };

  if (activeSession) {
    const finishSession = (): Promise<unknown> => {
      const endsAt = Math.min(activeSession.endsAt, clock.getNow().getTime());
      const isTooShort = endsAt - activeSession.startedAt < MINUTE_MS;
      return (
        isTooShort
          ? removeSession(activeSession)
          : saveSession({ ...activeSession, endsAt, isFinished: true })
      )
        .unwrap()
        .catch(showError);
    };
    return <ActiveSession session={activeSession} onFinish={finishSession} />;
  }

  const formatMinutes = (value: number): string =>
    t('minutes', { value: Math.round(value) });
  const header = (
    <>
      <StatTiles
        stats={[
          { label: t('streak'), value: String(summary?.streak.current ?? 0) },
          { label: t('bestStreak'), value: String(summary?.streak.best ?? 0) },
          {
            label: t('today'),
            value: formatMinutes(summary?.minutesByDate[today] ?? 0),
          },
        ]}
      />
      <SegmentedControl
        label={t('view')}
        options={(['practice', 'history'] as const).map(value => ({
          value,
          label: t(value),
        }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  const renderPractice = (
    id: PracticeId,
    icon: LucideIcon,
    durationMinutes: number,
  ): React.JSX.Element => (
    <ListRow
      key={id}
      leading={<IconCircle icon={icon} color={CATEGORY_COLORS.fitness} />}
      title={getPracticeName(id)}
      trailing={formatMinutes(durationMinutes)}
      hasChevron
      onPress={() => startSession(id, durationMinutes)}
    />
  );

  if (tab === 'history') {
    return (
      <MiniAppScreen menu={menu} isScrollable={false}>
        <TrackerList
          query={sessions}
          header={
            <>
              {header}
              <WeekChart
                totals={summary?.minutesByDate ?? {}}
                formatValue={formatMinutes}
              />
            </>
          }
          getSection={({ date }) => ({
            title: formatRelativeDate(date, today),
          })}
          renderRow={session => (
            <SwipeToDeleteRow
              title={getPracticeName(session.practiceId)}
              trailing={formatMinutes(
                (session.endsAt - session.startedAt) / MINUTE_MS,
              )}
              onDelete={() => deleteSession(session)}
            />
          )}
          emptyState={
            <Text tone="muted" className="py-4 text-center">
              {t('empty')}
            </Text>
          }
        />
      </MiniAppScreen>
    );
  }
  return (
    <MiniAppScreen menu={menu}>
      {header}
      <PermissionBanner name="notifications" status={notifications.status} />
      <Section title={t('guidedTitle')}>
        <RowGroup>
          {Object.entries(GUIDED_MINUTES).map(([id, length]) =>
            renderPractice(id as PracticeId, Flower2Icon, length),
          )}
        </RowGroup>
      </Section>
      <Section title={t('unguidedTitle')}>
        <RowGroup>
          <ListRow
            title={t('length')}
            control={
              <Stepper
                label={t('length')}
                value={minutes}
                valueText={formatMinutes(minutes)}
                min={1}
                max={60}
                onChange={setMinutes}
              />
            }
          />
          {Object.keys(BREATH_PATTERNS).map(id =>
            renderPractice(id as PracticeId, WindIcon, minutes),
          )}
          {renderPractice('timer', TimerIcon, minutes)}
        </RowGroup>
      </Section>
    </MiniAppScreen>
  );
}
