import type { en } from './en';

export const de: typeof en = {
  view: 'Ansicht',
  views: {
    today: 'Heute',
    upcoming: 'Demnächst',
    done: 'Erledigt',
  },
  emptyTitles: {
    today: 'Heute ist nichts fällig',
    upcoming: 'Nichts steht an',
    done: 'Noch nichts erledigt',
  },
  emptyMessage:
    'Tippe unten eine Aufgabe ein, etwa „Miete zahlen Freitag 9 Uhr“. #privat setzt ein Projekt, !1 hohe Priorität.',
  quickAddPlaceholder: 'z. B. „Miete Freitag 9 Uhr“',
  ignoreDate: 'Datum als Text behalten',
  addWithDetails: 'Neue Aufgabe mit Details',
  overdue: 'Überfällig',
  noDate: 'Ohne Datum',
  completed: 'Aufgabe erledigt',
  newTask: 'Neue Aufgabe',
  editTask: 'Aufgabe bearbeiten',
  title: 'Titel',
  titleRequired: 'Schreib, was zu tun ist.',
  project: 'Projekt',
  projects: 'Deine Projekte',
  noProject: 'Keines',
  priority: 'Priorität',
  priorities: {
    '1': 'Hoch',
    '2': 'Mittel',
    '3': 'Normal',
  },
  priorityLabels: {
    '1': 'Hohe Priorität',
    '2': 'Mittlere Priorität',
    '3': 'Normale Priorität',
  },
  hasDueDate: 'Fälligkeit',
  date: 'Datum',
  hasTime: 'Zu fester Uhrzeit',
  time: 'Uhrzeit',
  reminder: 'Erinnerung',
  reminderBody: 'Diese Aufgabe ist fällig',
};
