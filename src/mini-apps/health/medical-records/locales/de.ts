import type { en } from './en';

export const de: typeof en = {
  new: 'Neuer Befund',
  edit: 'Befund bearbeiten',
  title: 'Titel',
  titlePlaceholder: 'Blutbild',
  titleRequired: 'Gib dem Befund einen Titel.',
  fileRequired: 'Füge ein PDF oder ein Foto hinzu.',
  date: 'Datum',
  search: 'Befunde durchsuchen',
  encrypted: 'Er wird verschlüsselt und nur auf diesem Handy gespeichert.',
  deleteMessage:
    'Der Befund und seine Datei werden gelöscht. Das lässt sich nicht rückgängig machen.',
  empty:
    'Bewahre Laborwerte, Briefe und Rezepte verschlüsselt an einem Ort auf.',
};
