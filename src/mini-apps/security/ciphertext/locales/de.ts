import type { en } from './en';

export const de: typeof en = {
  mode: 'Modus',
  passphrase: 'Passphrase',
  cannotDecrypt: 'Entschlüsseln nicht möglich',
  failureHint: 'Prüfe die Passphrase und ob die ganze Nachricht kopiert wurde.',
  tooLong: 'Bis zu 250 KB Text lassen sich verschlüsseln.',
  encrypt: {
    submit: 'Verschlüsseln',
    placeholder: 'Schreibe deine Nachricht oder füge sie ein',
    hint: 'Auf diesem Handy mit AES-256 verschlüsselt. Nichts wird gespeichert, und eine verlorene Passphrase lässt sich nicht wiederherstellen.',
  },
  decrypt: {
    submit: 'Entschlüsseln',
    placeholder: 'Füge eine verschlüsselte Nachricht ein',
    hint: 'Die Nachricht wird auf diesem Handy entschlüsselt und nicht gespeichert.',
  },
};
