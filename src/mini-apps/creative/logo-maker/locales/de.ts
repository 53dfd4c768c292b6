import type { en } from './en';

export const de: typeof en = {
  description: 'Ein Logo für deine Marke, deinen Verein oder dein Projekt.',
  brandName: 'Name',
  business: 'Was machst du?',
  businessPlaceholder: 'Eine Bäckerei im Viertel',
  shape: 'Art',
  shapes: { symbol: 'Symbol', wordmark: 'Schriftzug', emblem: 'Emblem' },
  style: 'Stil',
  styles: {
    minimal: 'Schlicht',
    playful: 'Verspielt',
    elegant: 'Elegant',
    bold: 'Kräftig',
    vintage: 'Retro',
  },
  color: 'Hauptfarbe',
  colors: {
    blue: 'Blau',
    green: 'Grün',
    red: 'Rot',
    orange: 'Orange',
    purple: 'Lila',
    black: 'Schwarz',
  },
  previews: 'Auf Hell und Dunkel',
  light: 'Das Logo auf Hell',
  dark: 'Das Logo auf Dunkel',
};
