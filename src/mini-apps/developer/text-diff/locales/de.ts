import type { en } from './en';

export const de: typeof en = {
  original: 'Original',
  changed: 'Geändert',
  originalPlaceholder: 'Der frühere Text',
  changedPlaceholder: 'Der spätere Text',
  ignoreWhitespace: 'Einrückung ignorieren',
  identical: 'Die Texte sind gleich.',
  tooDifferent: 'Diese Texte unterscheiden sich zu stark für einen Vergleich.',
};
