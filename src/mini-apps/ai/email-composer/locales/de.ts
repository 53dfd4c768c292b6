import type { en } from './en';

export const de: typeof en = {
  description: 'Sag, was du brauchst, und erhalte eine fertige E-Mail.',
  recipient: 'An',
  recipientPlaceholder: 'Vermieter, Kundin, Team …',
  instructions: 'Was soll darin stehen?',
  instructionsPlaceholder:
    'Der Wasserhahn tropft. Bitte um Reparatur bis Freitag.',
  tone: 'Ton',
  tones: {
    friendly: 'Freundlich',
    formal: 'Förmlich',
    direct: 'Direkt',
    apologetic: 'Entschuldigend',
  },
  length: 'Länge',
  lengths: { short: 'Kurz', medium: 'Mittel', long: 'Lang' },
  subject: 'Betreff',
  openInMail: 'In Mail-App öffnen',
  noMailApp:
    'Es ist keine Mail-App eingerichtet. Kopiere stattdessen den Text.',
};
