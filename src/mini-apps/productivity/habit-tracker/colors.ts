import { CATEGORY_COLORS } from '@/theme/tokens';

export const STREAK_COLOR = CATEGORY_COLORS.fitness;
/** Dark enough for a white day number. */
export const CHECKIN_COLOR = '#C24E08';
