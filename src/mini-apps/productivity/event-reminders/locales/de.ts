import type { en } from './en';

export const de: typeof en = {
  emptyMessage:
    'Trag einen Geburtstag oder ein anderes wichtiges Datum ein. Sundry erinnert dich um 9 Uhr.',
  today: 'Heute',
  inDays_one: 'Morgen',
  inDays_other: 'In {{count}} Tagen',
  daysAgo_one: 'Gestern',
  daysAgo_other: 'Vor {{count}} Tagen',
  yearCount_one: '1 Jahr',
  yearCount_other: '{{count}} Jahre',
  dayCount_one: '1 Tag',
  dayCount_other: '{{count}} Tage',
  past: 'Vergangen',
  newEvent: 'Neuer Anlass',
  editEvent: 'Anlass bearbeiten',
  title: 'Titel',
  titlePlaceholder: 'Annas Geburtstag',
  titleRequired: 'Gib dem Anlass einen Titel.',
  date: 'Datum',
  yearly: 'Jährlich wiederholen',
  yearlyHint: 'Für Geburtstage und Jahrestage',
  reminder: 'Erinnerung',
  onTheDay: 'Am Tag selbst',
  daysBefore: 'Tage vorher',
  nextReminder: 'Nächste Erinnerung: {{date}} um {{time}}',
  reminderPassed:
    'Der Zeitpunkt dieser Erinnerung ist vorbei, du bekommst also keine.',
};
