import type { en } from './en';

export const de: typeof en = {
  description: 'Stelle eine Person oder einen Gegenstand frei.',
  remove: 'Hintergrund entfernen',
  background: 'Neuer Hintergrund',
  backgrounds: {
    transparent: 'Transparent',
    white: 'Weiß',
    black: 'Schwarz',
    blue: 'Blau',
    green: 'Grün',
    pink: 'Rosa',
  },
  before: 'Originalfoto',
  after: 'Freigestelltes Foto',
  compare: 'Vorher und nachher vergleichen',
  details: 'PNG · {{width}} × {{height}}',
};
