import type { en } from './en';

export const de: typeof en = {
  display: 'Anzeige',
  error: 'Fehler',
  deleteDigit: 'Ziffer löschen',
  lockout: 'Warte noch {{seconds}} s',
  pinHint:
    '4 bis 8 Ziffern. Im Rechner eingetippt und gefolgt von = öffnet sie deinen Tresor.',
  currentPinHint: 'Bestätige mit deiner aktuellen Tresor-PIN.',
  changePin: 'PIN ändern',
  pinChanged: 'PIN geändert',
  setup: {
    title: 'Sichere deinen Notfallcode',
    message:
      'Er wird nur einmal gezeigt und ist der einzige Zugang, wenn du die PIN vergisst.',
    disguise: 'Ab jetzt heißt dieses Tool Rechner.',
    open: 'Tippe deine PIN und dann =, um den Tresor zu öffnen.',
    recover: 'Halte = zwei Sekunden, um den Notfallcode einzugeben.',
    finish: 'Ich habe den Code gesichert',
  },
  recovery: {
    title: 'Wiederherstellung',
    code: 'Notfallcode',
    wrong: 'Dieser Code stimmt nicht.',
    submit: 'Weiter',
  },
  vault: 'Tresor',
  lock: 'Sperren',
  add: 'Dateien hinzufügen',
  addPhoto: 'Foto auswählen',
  addFiles: 'Dateien auswählen',
  export: 'Verschlüsselt exportieren',
  importArchive: 'Verschlüsselte Datei importieren',
  restored_one: '{{count}} Datei hinzugefügt',
  restored_other: '{{count}} Dateien hinzugefügt',
  notice:
    'Diese Dateien liegen nur auf diesem Handy, nicht in Backups. Exportiere sie, um eine Kopie zu haben.',
  emptyTitle: 'Dein Tresor ist leer',
  emptyMessage:
    'Fotos und Dateien, die du hinzufügst, werden samt Namen verschlüsselt.',
  encrypting: 'Wird verschlüsselt …',
  originalRemains:
    'Hinzugefügt. Das Original bleibt, wo es war: Lösche es dort, um es zu verbergen.',
  importFailed:
    'Nicht alles wurde hinzugefügt. Prüfe den freien Speicher und versuche es noch einmal.',
  unreadable: 'Unlesbare Datei',
  damaged: 'Diese Datei ist beschädigt und lässt sich nicht entschlüsseln.',
  noPreview: 'Keine Vorschau',
  noPreviewMessage:
    'Sichere eine Kopie, um die Datei in einer anderen App zu öffnen.',
  saveCopy: 'Kopie sichern',
  deleteTitle: 'Diese Datei löschen?',
  deleteMessage:
    'Sie wird aus dem Tresor entfernt. Das lässt sich nicht rückgängig machen.',
};
