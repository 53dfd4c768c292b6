import type {
  ExportSource,
  ReminderSource,
  SearchSource,
  TodaySource,
} from '@/features/catalog/contributions';
import { formatRelativeDate } from '@/i18n/common';
import {
  describeCountdown,
  getNextReminder,
  listOccurrences,
} from './occurrences';
import { listEvents } from './repository';

export const searchEvents: SearchSource = async (
  { database, today },
  query,
  limit,
) =>
  listOccurrences(await listEvents(database, query), today)
    .slice(0, limit)
    .map(({ event, date }) => ({
      recordId: event.id,
      title: event.title,
      detail: formatRelativeDate(date, today),
    }));

/** An event is listed from the day of its reminder. */
export const todaySource: TodaySource = {
  listEntries: async ({ database, today }) =>
    listOccurrences(await listEvents(database), today)
      .filter(
        ({ event, daysLeft }) =>
          daysLeft >= 0 && daysLeft <= event.remindDaysBefore,
      )
      .map(({ id, event, daysLeft }) => ({
        id,
        recordId: id,
        section: 'due',
        title: event.title,
        subtitle: describeCountdown(daysLeft),
      })),
};

export const listReminders: ReminderSource = async ({ database, today, now }) =>
  (await listEvents(database)).flatMap(event => {
    const triggerAt = getNextReminder(event, today, now);
    return triggerAt
      ? {
          kind: 'dated',
          recordId: event.id,
          title: event.title,
          body: describeCountdown(event.remindDaysBefore),
          triggerAt,
        }
      : [];
  });

export const exportSource: ExportSource = {
  hasRecords: async ({ database }) => (await listEvents(database)).length > 0,
  async listTables({ database }) {
    const rows = (await listEvents(database)).map(event => [
      event.title,
      event.date,
      event.repeat,
      String(event.remindDaysBefore),
    ]);
    return [
      {
        name: 'events',
        rows: [['Title', 'Date', 'Repeat', 'Remind days before'], ...rows],
      },
    ];
  },
};
