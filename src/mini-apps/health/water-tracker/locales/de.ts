import type { en } from './en';

export const de: typeof en = {
  add: '{{amount}} ml hinzufügen',
  ofGoal: 'von {{goal}}',
  goal: 'Tagesziel',
  water: 'Wasser',
  empty: 'Noch keine Einträge. Tippe auf eine Menge, wenn du trinkst.',
};
