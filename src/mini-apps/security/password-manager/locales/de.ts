import type { en } from './en';

export const de: typeof en = {
  add: 'Passwort hinzufügen',
  edit: 'Passwort bearbeiten',
  import: 'Passwörter importieren',
  export: 'Verschlüsselt exportieren',
  exportTitle: 'Export',
  search: 'Passwörter durchsuchen',
  filter: 'Filter',
  all: 'Alle',
  weak: 'Schwach',
  reused: 'Mehrfach',
  notice:
    'Passwörter liegen nur auf diesem Handy, nicht in Backups. Exportiere sie, um eine Kopie zu haben.',
  emptyTitle: 'Noch keine Passwörter',
  emptyMessage:
    'Füge eines hinzu oder übernimm sie aus deinem Browser, Bitwarden, 1Password, LastPass oder KeePassXC.',
  title: 'Name',
  titleRequired: 'Gib einen Namen oder eine Website ein.',
  site: 'Website',
  username: 'Benutzername',
  password: 'Passwort',
  passwordRequired: 'Gib ein Passwort ein oder erzeuge eines.',
  previousPassword: 'Vorheriges Passwort',
  notes: 'Notizen',
  generate: 'Passwort erzeugen',
  copyNamed: '{{name}} kopieren',
  revealNamed: '{{name}} anzeigen',
  hideNamed: '{{name}} verbergen',
  updated: 'Geändert am {{date}}',
  weakWarning:
    'Dieses Passwort ist leicht zu erraten. Ändere es auf der Website.',
  reusedWarning: 'Du verwendest dieses Passwort auch für ein anderes Konto.',
  deleteTitle: '{{name}} löschen?',
  deleteMessage:
    'Das Passwort wird von diesem Handy entfernt. Das lässt sich nicht rückgängig machen.',
  row: 'Zeile {{number}}',
  entityWarning:
    'Einige Passwörter enthalten Codes wie &amp;, die LastPass manchmal fälschlich schreibt. Sie werden unverändert importiert, prüfe sie also.',
  skipReasons: {
    notLogin: 'Kein Login',
    noPassword: 'Kein Passwort',
    malformed: 'Mehr Spalten als die Kopfzeile',
    duplicate: 'Schon gespeichert',
  },
  errors: {
    unknown_file:
      'Keine Passwörter gefunden. Wähle eine CSV-Datei mit der Spalte „password“ oder einen JSON-Export aus Bitwarden.',
    padded_cells:
      'Diese Datei hat Leerzeichen nach den Kommas, die deine Passwörter verändern würden. Exportiere sie noch einmal.',
    unbalanced_quotes:
      'In dieser Datei ist ein Anführungszeichen nicht geschlossen. Exportiere sie noch einmal.',
    encrypted_file:
      'Dieser Export ist verschlüsselt. Exportiere ihn noch einmal ohne Passwort.',
    file_too_large: 'Diese Datei ist größer als 10 MB.',
    missing_secret:
      'Dieses Passwort ist nicht auf diesem Handy. Importiere es aus einem Export.',
  },
};
