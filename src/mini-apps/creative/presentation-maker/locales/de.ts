import type { en } from './en';

export const de: typeof en = {
  description: 'Folien mit Sprechernotizen als PowerPoint-Datei.',
  topic: 'Worum geht es?',
  topicPlaceholder: 'Warum unser Team die Vier-Tage-Woche testen sollte',
  audience: 'Publikum',
  slides: 'Folien',
  theme: 'Design',
  themes: { midnight: 'Nacht', paper: 'Papier', forest: 'Wald', sand: 'Sand' },
  previous: 'Vorige Folie',
  next: 'Nächste Folie',
  position: '{{number}} von {{total}}',
  notes: 'Sprechernotizen',
  shareHint: 'Teilen exportiert PPTX',
};
