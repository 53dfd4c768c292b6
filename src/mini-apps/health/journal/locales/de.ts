import type { en } from './en';

export const de: typeof en = {
  mood: 'Wie fühlst du dich?',
  text: 'Eintrag',
  placeholder: 'Was beschäftigt dich?',
  getInsight: 'KI-Impuls holen',
  reflecting: 'Einen Moment …',
  insight: 'Impuls',
  advice:
    'Wenn es dir schlecht geht, sprich mit einer Ärztin oder einem Therapeuten.',
  privacy:
    'Wird beim Tippen gespeichert. Dieser Eintrag verlässt dein Handy nur, wenn du einen Impuls anforderst.',
  help: 'Es klingt, als wäre gerade alles sehr schwer. Du musst da nicht allein durch: Ein Krisentelefon ist kostenlos und vertraulich. Ruf in Gefahr den Notruf an.',
  findHelp: 'Krisentelefon finden',
  averageMood: 'Stimmung im Monatsschnitt',
  outOfFive: '{{value}} von 5',
  empty:
    'Halte Stimmung und ein paar Zeilen fest und sieh, wie deine Tage verlaufen.',
};
