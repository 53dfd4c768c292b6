import type { en } from './en';

export const de: typeof en = {
  profile: 'Dein Profil',
  name: 'Vollständiger Name',
  contact: 'Kontaktdaten',
  contactPlaceholder: 'E-Mail · Telefon · Ort',
  experience: 'Berufserfahrung',
  experiencePlaceholder:
    'Stellen, Zeiträume und Erfolge. Du kannst einen alten Lebenslauf einfügen.',
  education: 'Ausbildung',
  skills: 'Kenntnisse',
  emptyTitle: 'Beginne mit deinem Profil',
  emptyMessage:
    'Gib deine Erfahrung einmal ein. Lebenslauf und Anschreiben verwenden sie beide.',
  createProfile: 'Profil anlegen',
  editProfile: 'Profil bearbeiten',
  editHint: 'Tippe auf eine Zeile, um sie zu ändern.',
  text: 'Text',
  characterUnsupported:
    'Das PDF kann einige dieser Zeichen nicht darstellen. Verwende DOCX.',
};
