import type { en } from './en';

export const de: typeof en = {
  bill: 'Die Rechnung, ohne Trinkgeld',
  eachPays: 'Jede Person zahlt',
  youPay: 'Du zahlst',
  tip: 'Trinkgeld',
  total: 'Gesamt',
  roundUp: 'Summe aufrunden',
  split: 'Aufteilung',
  people: 'Personen',
  uneven: 'Ungleiche Anteile',
  you: 'Du',
  person: 'Person {{number}}',
  sharesOf: 'Anteile von {{name}}',
  summary: '{{bill}} + {{tip}} Trinkgeld = {{total}}',
  expenseNote: 'Mein Anteil an einer Rechnung',
};
