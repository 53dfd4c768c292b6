import type { en } from './en';

export const de: typeof en = {
  passphrase: 'Passphrase',
  confirmation: 'Passphrase wiederholen',
  tooShort: 'Verwende mindestens {{length}} Zeichen.',
  mismatch: 'Die Passphrasen stimmen nicht überein.',
  introTitle: 'Bewahre eine Kopie auf',
  introMessage:
    'Alles kommt in eine verschlüsselte Datei, die du auf jedem Handy mit Sundry importieren kannst.',
  readyTitle: 'Deine Datei ist fertig',
  readyMessage: 'Speichere sie außerhalb dieses Handys.',
  saveFile: 'Datei sichern',
  export: {
    title: 'Passphrase wählen',
    message:
      'Ohne sie lässt sich die Datei nicht öffnen, und niemand kann sie wiederherstellen.',
    submit: 'Exportieren',
  },
  import: {
    title: 'Verschlüsselte Datei öffnen',
    message: 'Gib die Passphrase ein, die du für diesen Export gewählt hast.',
    submit: 'Öffnen',
  },
  errors: {
    cannot_decrypt:
      'Entschlüsseln nicht möglich. Die Passphrase ist falsch oder die Datei beschädigt.',
    unsupported_cost:
      'Entschlüsseln nicht möglich. Die verlangten Einstellungen lässt Sundry nicht zu.',
    wrong_archive: 'Diese Datei wurde nicht aus diesem Tool exportiert.',
  },
};
