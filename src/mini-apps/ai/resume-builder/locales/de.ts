import type { en } from './en';

export const de: typeof en = {
  description: 'Ein Lebenslauf aus deinem Profil, passend zur Stelle.',
  jobPosting: 'Stellenanzeige',
  jobPostingPlaceholder: 'Füge die Anzeige ein, auf die du dich bewirbst.',
};
