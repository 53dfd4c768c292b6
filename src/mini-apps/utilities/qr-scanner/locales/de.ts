import type { en } from './en';

export const de: typeof en = {
  view: 'Ansicht',
  tabs: { scan: 'Scannen', history: 'Verlauf' },
  types: {
    text: 'Text',
    link: 'Link',
    product: 'Produkt',
    otpauth: 'Zwei-Faktor-Einrichtung',
    wifi: 'WLAN',
    contact: 'Kontakt',
  },
  details: {
    network: 'Netzwerkname',
    password: 'Passwort',
    organization: 'Firma',
    phone: 'Telefon',
    email: 'E-Mail',
  },
  openNetwork: 'Ohne Passwort',
  openLink: 'Link öffnen',
  saveContact: 'Kontakt sichern',
  addAccount: 'Konto hinzufügen',
  unencryptedLink:
    'Dieser Link ist nicht verschlüsselt. Gib dort keine Passwörter ein.',
  passwordNotKept: 'WLAN-Passwörter werden nicht im Verlauf gespeichert.',
  secretNotKept:
    'Dieser Code enthält einen geheimen Schlüssel. Er wird weder angezeigt noch im Verlauf gespeichert.',
  emptyTitle: 'Noch keine Scans',
  emptyMessage:
    'Gescannte Codes erscheinen hier, ohne Passwörter und geheime Schlüssel.',
  clear: 'Verlauf löschen',
  clearMessage:
    'Alle Scans werden gelöscht. Das lässt sich nicht rückgängig machen.',
};
