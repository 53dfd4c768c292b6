import type { en } from './en';

export const de: typeof en = {
  introTitle: 'PDFs zu einem verbinden',
  introMessage:
    'Lesezeichen, Links und ausgefüllte Formulare bleiben erhalten.',
  choose: 'PDFs auswählen',
  add: 'PDFs hinzufügen',
  order: 'Reihenfolge',
  needsSecond: 'Füge mindestens ein weiteres PDF hinzu.',
  merge: 'Verbinden',
  fileName: '{{name}} (verbunden)',
  done: '{{pages}} in einem PDF',
};
