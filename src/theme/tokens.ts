import { Platform } from 'react-native';
import colors from './colors.json';

export type ColorScheme = keyof typeof colors;
export type ColorToken = keyof typeof colors.light;
export const COLORS: Record<ColorScheme, Record<ColorToken, string>> = colors;

/** For icons, rings and charts; too light for small text. */
export const CATEGORY_COLORS = {
  ai: '#7A5AF8',
  creative: '#C840D9',
  developer: '#4B5878',
  finance: '#1E9E55',
  fitness: '#E8620C',
  health: '#F0386B',
  learning: '#C27C05',
  media: '#E8402F',
  productivity: '#1F7AF5',
  security: '#4A48D4',
  sensors: '#6E8F12',
  travel: '#0E9BB8',
  utilities: '#0F9A8C',
};

export const WHITE = '#FFFFFF';
export const MONOSPACE_FONT = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});

/** Returns the `#RRGGBB` color with an alpha channel. */
export function withOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
