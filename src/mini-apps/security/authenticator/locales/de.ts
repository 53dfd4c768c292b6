import type { en } from './en';

export const de: typeof en = {
  addAccount: 'Konto hinzufügen',
  scan: 'QR-Code scannen',
  enterKey: 'Schlüssel oder Link eingeben',
  importFile: 'Aus Aegis oder 2FAS importieren',
  search: 'Konten durchsuchen',
  editAccounts: 'Konten bearbeiten',
  editAccount: 'Konto bearbeiten',
  editNamed: '{{name}} bearbeiten',
  nextCode: 'Nächster Code für {{name}}',
  secondsLeft: 'Noch {{seconds}} s',
  copyHint: 'Kopiert den Code',
  missingSecret:
    'Der Schlüssel ist nicht auf diesem Handy. Füge das Konto neu hinzu.',
  recoveryNotice:
    'Deine Schlüssel liegen nur auf diesem Handy und lassen sich weder exportieren noch sichern. Bewahre die Wiederherstellungscodes jedes Dienstes gut auf.',
  emptyTitle: 'Noch keine Konten',
  emptyMessage:
    'Scanne den QR-Code, den ein Dienst für die Zwei-Faktor-Anmeldung zeigt, oder einen Übertragungscode aus Google Authenticator.',
  batchProgress:
    '{{scanned}} von {{total}} Codes gescannt. Zeige den nächsten.',
  finishEarly: 'Fertig',
  secret: 'Geheimer Schlüssel',
  secretRequired: 'Gib den Schlüssel ein, den der Dienst anzeigt.',
  secretPlaceholder: 'Schlüssel oder otpauth://-Link',
  issuer: 'Dienst',
  issuerPlaceholder: 'Etwa deine Bank',
  label: 'Konto',
  labelPlaceholder: 'Benutzername oder E-Mail',
  nameRequired: 'Gib den Namen des Dienstes ein.',
  moreSettings: 'Weitere Einstellungen',
  type: 'Art',
  timeBased: 'Zeitbasiert',
  counterBased: 'Zählerbasiert',
  algorithm: 'Algorithmus',
  digits: 'Stellen',
  period: 'Intervall',
  deleteAccount: 'Konto löschen',
  deleteTitle: '{{name}} löschen?',
  deleteMessage:
    'Das lässt sich nicht rückgängig machen. Schalte zuerst die Zwei-Faktor-Anmeldung beim Dienst aus, sonst sperrst du dich womöglich aus.',
  errors: {
    invalid_secret:
      'Ein Schlüssel enthält nur die Buchstaben A bis Z und die Ziffern 2 bis 7.',
    unsupported_account: 'Diese Art von Code wird nicht unterstützt.',
    invalid_link: 'Das ist kein Code zum Einrichten der Zwei-Faktor-Anmeldung.',
    transfer_link:
      'Dieser Link enthält mehrere Konten. Scanne stattdessen seinen QR-Code.',
    unknown_file: 'Das ist kein JSON-Export aus Aegis oder 2FAS.',
    encrypted_file:
      'Dieser Export ist verschlüsselt. Exportiere ihn noch einmal ohne Passwort.',
    file_too_large: 'Diese Datei ist größer als 10 MB.',
    duplicate: 'Schon vorhanden',
  },
};
