import { sumByDate } from '@/db/daily-totals';
import type { TodaySource } from '@/features/catalog/contributions';
import { createTableExport } from '@/features/export/create-table-export';
import { getCurrentFormatters } from '@/i18n/translations';
import { addDays } from '@/lib/dates';
import { readStoredPreference } from '@/store/preferences';
import { translate } from './locales';
import { stepDays } from './schema';
import { STEP_GOAL } from './sync-steps';

export const exportSource = createTableExport(
  stepDays,
  'steps',
  stepDays.date,
  ['Date', 'Steps', 'Goal'],
  day => [day.date, day.steps, day.goal],
);

export const todaySource: TodaySource = {
  async listEntries({ database, services, today }) {
    const totals = await sumByDate(
      database,
      stepDays.date,
      stepDays.steps,
      addDays(today, -6),
    );
    const total = totals[today] ?? 0;
    const progress = total / (await readStoredPreference(services, STEP_GOAL));
    return Object.keys(totals).length === 0
      ? []
      : [
          {
            id: 'goal',
            section: 'goals',
            title: getCurrentFormatters().formatNumber(total),
            subtitle: translate('steps'),
            progress,
          },
        ];
  },
};
