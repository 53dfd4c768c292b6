import sumBy from 'lodash-es/sumBy';
import type { Preference } from '@/store/preferences';
import { CATEGORY_COLORS } from '@/theme/tokens';

export const KCAL_GOAL: Preference<number> = {
  key: 'calorie-tracker.goal',
  defaultValue: 2000,
};
export const NUTRIENTS = ['kcal', 'protein', 'carb', 'fat'] as const;

export type Nutrition = Record<(typeof NUTRIENTS)[number], number>;

/** The grams per kcal of the goal, for 20% of energy from protein, 50% from carbohydrates and 30% from fat. */
export const MACROS = [
  {
    name: 'protein',
    gramsPerKcal: 0.2 / 4,
    color: CATEGORY_COLORS.productivity,
  },
  { name: 'carb', gramsPerKcal: 0.5 / 4, color: CATEGORY_COLORS.learning },
  { name: 'fat', gramsPerKcal: 0.3 / 9, color: CATEGORY_COLORS.ai },
] as const;

export function sumNutrition(items: Nutrition[]): Nutrition {
  return Object.fromEntries(
    NUTRIENTS.map(name => [name, sumBy(items, name)]),
  ) as Nutrition;
}
