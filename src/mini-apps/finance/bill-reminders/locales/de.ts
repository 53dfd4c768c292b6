import type { en } from './en';

export const de: typeof en = {
  emptyMessage:
    'Trag eine Rechnung ein, und Sundry erinnert dich am Fälligkeitstag um 9:00 Uhr.',
  monthTotal: 'Rechnungen im {{month}}',
  paidCount: '{{paidCount}} von {{billCount}} bezahlt',
  leftToPay: '{{amount}} offen',
  nothingDue: 'In diesem Monat ist nichts fällig',
  status: 'Status',
  statuses: { overdue: 'Überfällig', upcoming: 'Anstehend', paid: 'Bezahlt' },
  emptyStatuses: {
    overdue: 'Nichts ist überfällig',
    upcoming: 'Keine anstehenden Rechnungen',
    paid: 'Noch nichts bezahlt',
  },
  overdueBy_one: '1 Tag überfällig',
  overdueBy_other: '{{count}} Tage überfällig',
  paidLabel: '{{name}} bezahlt',
  pay: 'Bezahlt',
  paidToast: 'Bezahlt',
  paidWithSuccessor: 'Bezahlt. Nächste: {{date}}',
  addExpense: 'Als Ausgabe',
  newBill: 'Neue Rechnung',
  editBill: 'Rechnung bearbeiten',
  name: 'Name',
  namePlaceholder: 'Miete, Handy, Versicherung',
  nameRequired: 'Gib der Rechnung einen Namen.',
  dueDate: 'Fällig',
  repeat: 'Wiederholung',
  repeats: { none: 'Einmalig', monthly: 'Monatlich', yearly: 'Jährlich' },
  reminderHint: 'Du wirst am Fälligkeitstag um 9:00 Uhr erinnert.',
  reminderBody: '{{amount}} ist heute fällig.',
};
