import type { en } from './en';

export const de: typeof en = {
  description: 'Drei Texte mit Hashtags, passend zu deiner Plattform.',
  topic: 'Worum geht es im Beitrag?',
  topicPlaceholder: 'Wanderung bei Sonnenaufgang mit Freunden',
  platform: 'Plattform',
  tone: 'Ton',
  tones: {
    casual: 'Locker',
    funny: 'Witzig',
    inspiring: 'Inspirierend',
    professional: 'Sachlich',
  },
  length: '{{used}} von {{limit}} Zeichen',
  copyOption: 'Text {{number}} kopieren',
};
