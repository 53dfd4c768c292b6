import type { en } from './en';

export const de: typeof en = {
  mode: 'Modus',
  tidy: 'Aufräumen',
  preview: 'Vorschau',
  placeholder: '# Titel',
  truncated: 'Die Vorschau zeigt nur den Anfang.',
};
