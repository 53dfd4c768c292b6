import { getCurrentFormatters } from '@/i18n/translations';
import type { Preference } from '@/store/preferences';

export const GOAL_ML: Preference<number> = {
  key: 'water-tracker.goalMl',
  defaultValue: 2000,
};

export function formatLiters(amountMl: number): string {
  return `${getCurrentFormatters().formatNumber(amountMl / 1000, 2)} L`;
}
