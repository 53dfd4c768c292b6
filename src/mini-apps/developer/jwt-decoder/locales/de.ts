import type { en } from './en';

export const de: typeof en = {
  notVerified:
    'Die Signatur wird nicht geprüft; jeder könnte dieses Token erstellt haben.',
  status: 'Ablauf',
  header: 'Header',
  validity: {
    expired: 'Abgelaufen',
    early: 'Noch nicht gültig',
    current: 'Nicht abgelaufen',
    unlimited: 'Läuft nie ab',
  },
  claims: { iat: 'Ausgestellt', nbf: 'Gültig ab', exp: 'Läuft ab' },
  malformed:
    'Ein Token hat drei durch Punkte getrennte Teile, und die ersten beiden enthalten JSON.',
  encrypted: 'Dieses Token ist verschlüsselt und ohne Schlüssel nicht lesbar.',
};
