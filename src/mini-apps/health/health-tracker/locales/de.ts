import type { en } from './en';

export const de: typeof en = {
  type: 'Messung',
  types: {
    weight: 'Gewicht',
    bp: 'Blutdruck',
    heartRate: 'Puls',
    glucose: 'Blutzucker',
  },
  pressure: { first: 'Systolisch', second: 'Diastolisch' },
  unit: 'Einheit',
  date: 'Datum',
  time: 'Uhrzeit',
  latest: 'Zuletzt',
  readings: 'Messwerte',
  trend: 'Verlauf von {{from}} bis {{to}}',
  implausible: 'Gib einen Wert von {{min}} bis {{max}} {{unit}} ein.',
  diastolicTooHigh: 'Dieser Wert muss unter dem systolischen liegen.',
  empty:
    'Trag einen Wert ein, sieh den Verlauf und exportiere ihn für deine Praxis.',
};
