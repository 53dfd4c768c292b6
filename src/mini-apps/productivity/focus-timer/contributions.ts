import type {
  ExportSource,
  Reminder,
  ReminderSource,
  TodaySource,
} from '@/features/catalog/contributions';
import { getCurrentFormatters } from '@/i18n/translations';
import { formatMinutes, sumMinutes } from './focus-time';
import { translate } from './locales';
import { getFocusState } from './repository';
import { finishPhase } from './timer';

/** The end of the running phase, and of the break that follows it. */
export const listReminders: ReminderSource = async ({
  database,
  now,
  today,
}) => {
  let { timer } = await getFocusState(database, now, today);
  const reminders: Reminder[] = [];
  while (timer.endsAt !== null) {
    const key = timer.phase === 'work' ? 'workEnded' : 'breakEnded';
    reminders.push({
      kind: 'dated',
      title: translate(`${key}.title`),
      body: translate(`${key}.body`),
      triggerAt: new Date(timer.endsAt),
    });
    timer = finishPhase(timer, timer.endsAt);
  }
  return reminders;
};

export const todaySource: TodaySource = {
  async listEntries({ database, now, today }) {
    const { timer, sessions } = await getFocusState(database, now, today);
    if (sessions.length === 0 && timer.endsAt === null) {
      return [];
    }
    return [
      {
        id: 'focus',
        section: 'overview',
        title: translate('focusedToday', {
          duration: formatMinutes(sumMinutes(sessions)),
        }),
        subtitle:
          timer.endsAt === null
            ? translate('sessionCount', { count: sessions.length })
            : translate('phaseUntil', {
                phase: translate(`phases.${timer.phase}`),
                time: getCurrentFormatters().formatTime(new Date(timer.endsAt)),
              }),
      },
    ];
  },
};

export const exportSource: ExportSource = {
  hasRecords: async ({ database, now }) =>
    (await getFocusState(database, now)).sessions.length > 0,
  async listTables({ database, now }) {
    const { sessions } = await getFocusState(database, now);
    return [
      {
        name: 'focus-sessions',
        rows: [
          ['Date', 'Ended', 'Minutes'],
          ...sessions.map(session => [
            session.date,
            new Date(session.endedAt).toISOString(),
            String(session.durationSec / 60),
          ]),
        ],
      },
    ];
  },
};
