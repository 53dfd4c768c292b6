import type { en } from './en';

export const de: typeof en = {
  emptyTitle: 'Wie spät ist es dort?',
  emptyMessage:
    'Füge Städte hinzu, um ihre Uhrzeit zu sehen und einen Termin zu finden, der allen passt.',
  addCity: 'Stadt hinzufügen',
  cities: 'Städte',
  moveToTop: 'Nach ganz oben',
  nowHere: 'Deine Uhrzeit',
  meetingHere: 'Termin in deiner Zeit',
  now: 'Jetzt',
  meetingTime: 'Uhrzeit des Termins',
  date: 'Datum',
  sharedHours:
    'Schiebe, um einen Termin zu planen. Im grünen Teil ist es überall zwischen 9 und 18 Uhr.',
  noSharedHours:
    'Schiebe, um einen Termin zu planen. Es gibt keine Arbeitszeit, die alle teilen.',
  sameTime: 'Gleiche Zeit',
  hours: '{{hours}} Std.',
  hoursAndMinutes: '{{hours}} Std. {{minutes}} Min.',
  day: 'Tag',
  night: 'Nacht',
  daysAhead_one: 'Folgetag',
  daysAhead_other: '{{count}} Tage später',
  daysBehind_one: 'Vortag',
  daysBehind_other: '{{count}} Tage früher',
};
