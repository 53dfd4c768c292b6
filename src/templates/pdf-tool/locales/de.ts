import type { en } from './en';

export const de: typeof en = {
  choose: 'PDF auswählen',
  change: 'Ändern',
  limit: 'Bis 50 MB, alles auf deinem Handy.',
  working: 'Wird bearbeitet',
  shareAll: 'Alle sichern oder teilen',
  goBack: 'Etwas ändern',
  saveHint:
    'Teile das Ergebnis, um es zu sichern. Deine Originale bleiben unverändert.',
  pageCount_one: '1 Seite',
  pageCount_other: '{{count}} Seiten',
  moveUp: '{{name}} nach oben',
  moveDown: '{{name}} nach unten',
  remove: '{{name}} entfernen',
  passwordTitle: 'Passwort nötig',
  passwordMessage: '„{{name}}“ ist geschützt.',
  password: 'Passwort',
  wrongPassword: 'Dieses Passwort öffnet die Datei nicht.',
  unlock: 'Entsperren',
  unprotected: 'Das neue PDF hat kein Passwort.',
  errors: {
    pdf_damaged: '„{{name}}“ ist beschädigt oder kein PDF.',
    file_too_large: 'Die Dateien dürfen zusammen höchstens 50 MB groß sein.',
  },
};
