import { sumByDate } from '@/db/daily-totals';
import type { TodaySource } from '@/features/catalog/contributions';
import { createTableExport } from '@/features/export/create-table-export';
import { addDays } from '@/lib/dates';
import { readStoredPreference } from '@/store/preferences';
import { formatLiters, GOAL_ML } from './goal';
import { translate } from './locales';
import { drinks } from './schema';

export const exportSource = createTableExport(
  drinks,
  'water',
  drinks.at,
  ['Date', 'Milliliters'],
  drink => [drink.date, drink.amountMl],
);

export const todaySource: TodaySource = {
  async listEntries({ database, services, today }) {
    const totals = await sumByDate(
      database,
      drinks.date,
      drinks.amountMl,
      addDays(today, -6),
    );
    const total = totals[today] ?? 0;
    const progress = total / (await readStoredPreference(services, GOAL_ML));
    return Object.keys(totals).length === 0
      ? []
      : [
          {
            id: 'goal',
            section: 'goals',
            title: formatLiters(total),
            subtitle: translate('water'),
            progress,
          },
        ];
  },
};
