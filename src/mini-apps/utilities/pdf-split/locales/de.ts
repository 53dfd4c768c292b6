import type { en } from './en';

export const de: typeof en = {
  introTitle: 'Seiten aus einem PDF lösen',
  introMessage: 'Wähle Bereiche, gleiche Teile oder Einzelseiten.',
  mode: 'Teilen nach',
  modes: { ranges: 'Bereiche', every: 'Gleiche Teile', single: 'Einzelseiten' },
  pages: 'Seiten',
  combine: 'In einem PDF zusammenfassen',
  partSize: 'Seiten pro Datei',
  preview: 'Du erhältst',
  fileCount_one: '1 Datei',
  fileCount_other: '{{count}} Dateien',
  part_one: 'Seite {{label}}',
  part_other: 'Seiten {{label}}',
  more: 'und {{remaining}} weitere',
  split: 'Teilen',
  done_one: 'Dein PDF ist fertig',
  done_other: '{{count}} PDFs sind fertig',
  errors: {
    invalidRange: 'Gib Seiten wie 1, 3-4, 8- ein',
    pageOutOfRange: 'Dieses PDF hat die Seiten 1 bis {{pageCount}}.',
    tooManyParts:
      'Das wären mehr als {{maxCount}} Dateien. Wähle größere Teile.',
  },
};
