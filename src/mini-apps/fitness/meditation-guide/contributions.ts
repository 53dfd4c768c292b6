import { and, eq, gte } from 'drizzle-orm';
import type { ReminderSource } from '@/features/catalog/contributions';
import { createTableExport } from '@/features/export/create-table-export';
import { addDays } from '@/lib/dates';
import { translate } from './locales';
import { getPracticeName } from './practices';
import { meditationSessions } from './schema';

export const exportSource = createTableExport(
  meditationSessions,
  'meditation',
  meditationSessions.startedAt,
  ['Date', 'Practice', 'Minutes'],
  session => [
    session.date,
    getPracticeName(session.practiceId),
    Math.round((session.endsAt - session.startedAt) / 60_000),
  ],
);

export const listReminders: ReminderSource = async ({ database, today }) =>
  (
    await database
      .select()
      .from(meditationSessions)
      .where(
        and(
          gte(meditationSessions.date, addDays(today, -1)),
          eq(meditationSessions.isFinished, false),
        ),
      )
  ).map(({ endsAt }) => ({
    kind: 'dated',
    title: translate('endedTitle'),
    body: translate('endedBody'),
    triggerAt: new Date(endsAt),
  }));
