import times from 'lodash-es/times';
import moment from 'moment';
import type { ReminderSource } from '@/features/catalog/contributions';
import { createTableExport } from '@/features/export/create-table-export';
import { addDays, toLocalInstant } from '@/lib/dates';
import { readStoredPreference } from '@/store/preferences';
import { translate } from './locales';
import { listRecentLogs } from './repository';
import { sleepLogs } from './schema';
import { countMinutes, SLEEP_SETTINGS, suggestBedtime } from './sleep';

export const exportSource = createTableExport(
  sleepLogs,
  'sleep',
  sleepLogs.wakeAt,
  ['Bed', 'Wake', 'Minutes', 'Quality'],
  log => [
    moment(log.bedAt).format(),
    moment(log.wakeAt).format(),
    countMinutes(log),
    log.quality,
  ],
);

export const listReminders: ReminderSource = async (
  { database, services, today },
  limit,
) => {
  const { goalMinutes, hasReminder } = await readStoredPreference(
    services,
    SLEEP_SETTINGS,
  );
  const bedtime =
    hasReminder &&
    suggestBedtime(await listRecentLogs(database, today), goalMinutes);
  const text = {
    title: translate('reminderTitle'),
    body: translate('reminderBody'),
  };
  return bedtime
    ? times(limit + 1, index => ({
        ...text,
        kind: 'daily',
        triggerAt: toLocalInstant(addDays(today, index), bedtime),
      }))
    : [];
};
