import type { en } from './en';

export const de: typeof en = {
  introTitle: 'Ein PDF verkleinern',
  introMessage: 'Bilder werden verkleinert, Text bleibt scharf.',
  level: 'Komprimierung',
  levels: { light: 'Leicht', balanced: 'Ausgewogen', strong: 'Stark' },
  hints: {
    light: 'Zum Drucken · {{dpi}} dpi',
    balanced: 'Für E-Mail und zum Lesen · {{dpi}} dpi',
    strong: 'Für knappe Upload-Limits · {{dpi}} dpi',
  },
  compress: 'Verkleinern',
  fileName: '{{name}} (verkleinert)',
  done: '{{percent}} kleiner',
  before: 'Vorher',
  after: 'Nachher',
  unchangedTitle: 'Schon kompakt',
  unchangedMessage:
    'Mit dieser Stufe wird es nicht kleiner als {{size}}. Behalte dein Original.',
};
