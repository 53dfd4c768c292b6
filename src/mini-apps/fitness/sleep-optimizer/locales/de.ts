import type { en } from './en';

export const de: typeof en = {
  new: 'Schlaf eintragen',
  edit: 'Schlaf bearbeiten',
  bedTime: 'Ins Bett',
  wakeTime: 'Aufgewacht',
  wakeDate: 'Am Morgen des',
  quality: 'Wie hast du geschlafen?',
  sameTimes: 'Die beiden Zeiten müssen sich unterscheiden.',
  average: 'Schlaf im Schnitt',
  period: 'Zeitraum',
  nights: '{{number}} Nächte',
  regularity: 'Regelmäßigkeit',
  debt: 'Schlafdefizit',
  goal: 'Schlafziel',
  suggestion: 'Empfohlene Bettzeit',
  suggestionHint: 'Erscheint nach drei Nächten',
  reminder: 'Zur Bettzeit erinnern',
  reminderTitle: 'Zeit fürs Bett',
  reminderBody: 'Geh jetzt schlafen, um dein Ziel zu erreichen.',
  history: 'Nächte',
  empty:
    'Trag ein paar Nächte ein und sieh deinen Rhythmus und deine beste Bettzeit.',
};
