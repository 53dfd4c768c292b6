import { sumByDate } from '@/db/daily-totals';
import type { TodaySource } from '@/features/catalog/contributions';
import { createTableExport } from '@/features/export/create-table-export';
import { getCurrentFormatters } from '@/i18n/translations';
import { addDays } from '@/lib/dates';
import { readStoredPreference } from '@/store/preferences';
import { KCAL_GOAL } from './nutrition';
import { meals } from './schema';

export const exportSource = createTableExport(
  meals,
  'meals',
  meals.date,
  ['Date', 'Meal', 'kcal', 'Protein (g)', 'Carbohydrates (g)', 'Fat (g)'],
  meal => [meal.date, meal.title, meal.kcal, meal.protein, meal.carb, meal.fat],
);

export const todaySource: TodaySource = {
  async listEntries({ database, services, today }) {
    const totals = await sumByDate(
      database,
      meals.date,
      meals.kcal,
      addDays(today, -6),
    );
    const total = totals[today] ?? 0;
    const progress = total / (await readStoredPreference(services, KCAL_GOAL));
    return Object.keys(totals).length === 0
      ? []
      : [
          {
            id: 'goal',
            section: 'goals',
            title: getCurrentFormatters().formatNumber(total),
            subtitle: 'kcal',
            progress,
          },
        ];
  },
};
