export interface PageTheme {
  background: string;
  card: string;
  text: string;
  muted: string;
  accent: string;
  radius: number;
  isSerif: boolean;
  isCentered: boolean;
}

/** The page's own colors, which do not follow the app's light or dark mode. */
export const THEMES = {
  studio: {
    background: '#FFFFFF',
    card: '#F4F5F7',
    text: '#111114',
    muted: '#5A5D66',
    accent: '#1D4ED8',
    radius: 16,
    isSerif: false,
    isCentered: false,
  },
  editorial: {
    background: '#F6F0E6',
    card: '#FFFCF6',
    text: '#2B2118',
    muted: '#6B5B4B',
    accent: '#A23E1B',
    radius: 0,
    isSerif: true,
    isCentered: true,
  },
  midnight: {
    background: '#0E1220',
    card: '#1A2036',
    text: '#F4F6FF',
    muted: '#A9B1CF',
    accent: '#7DE3C4',
    radius: 8,
    isSerif: false,
    isCentered: false,
  },
} satisfies Record<string, PageTheme>;

export type ThemeName = keyof typeof THEMES;
