import type { en } from './en';

export const de: typeof en = {
  content: 'Inhalt',
  code: 'QR-Code',
  security: 'Sicherheit',
  hidden: 'Verborgenes Netzwerk',
  tooLong:
    'Das sind {{byteCount}} Bytes. Ein QR-Code fasst höchstens {{maxBytes}}.',
  types: { text: 'Text', link: 'Link', wifi: 'WLAN', contact: 'Kontakt' },
  securityTypes: { WPA: 'WPA', WEP: 'WEP', nopass: 'Offen' },
  hints: {
    text: 'Dein Code erscheint hier, während du tippst.',
    link: 'Gib einen Link ein, um seinen Code zu erhalten.',
    wifi: 'Gib Name und Passwort ein, dann verbinden sich Gäste per Scan.',
    contact: 'Gib einen Namen ein, um eine Visitenkarte zu erstellen.',
  },
  fields: {
    text: 'Text',
    link: 'Link',
    ssid: 'Netzwerkname',
    password: 'Passwort',
    name: 'Name',
    organization: 'Firma',
    phone: 'Telefon',
    email: 'E-Mail',
  },
};
