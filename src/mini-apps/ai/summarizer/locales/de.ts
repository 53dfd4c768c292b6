import type { en } from './en';

export const de: typeof en = {
  description: 'Das Wichtigste aus einem langen Text oder Dokument.',
  text: 'Text',
  textPlaceholder:
    'Füge einen Artikel, einen Bericht oder eine lange Nachricht ein.',
  length: 'Länge',
  lengths: { short: 'Kurz', medium: 'Mittel', long: 'Lang' },
  keyPoints: 'Kernpunkte',
};
