import type { en } from './en';

export const de: typeof en = {
  startTitle: 'Zähle deine Schritte',
  startMessage:
    'Dein Handy zählt sie auch, wenn Sundry geschlossen ist. Sie bleiben auf diesem Handy.',
  start: 'Zählen starten',
  ofGoal: 'von {{goal}} Schritten',
  steps: 'Schritte',
  distance: 'Strecke',
  goalsMet: 'Ziele erreicht',
  goal: 'Tagesziel',
  history: 'Verlauf',
};
