import type { Language } from '@/i18n/instance';
import type { Preference } from '@/store/preferences';
import type { ColorScheme } from '@/theme/tokens';

export const THEME: Preference<ColorScheme | 'system'> = {
  key: 'appearance.theme',
  defaultValue: 'system',
};
export const LANGUAGE: Preference<Language | 'system'> = {
  key: 'appearance.language',
  defaultValue: 'system',
};
