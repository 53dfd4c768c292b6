import type { en } from './en';

export const de: typeof en = {
  description: 'Ein Anschreiben, das deine Erfahrung mit der Stelle verbindet.',
  jobPosting: 'Stellenanzeige',
  jobPostingPlaceholder: 'Füge die Anzeige ein, auf die du dich bewirbst.',
  tone: 'Ton',
  tones: {
    professional: 'Sachlich',
    warm: 'Herzlich',
    confident: 'Selbstbewusst',
  },
};
