import type { en } from './en';

export const de: typeof en = {
  description: 'Ein Einstieg und getimte Szenen, bereit zum Drehen.',
  topic: 'Worum geht es im Video?',
  topicPlaceholder: 'Drei Wege zu besserem Kaffee zu Hause',
  format: 'Format',
  formats: {
    short: 'Kurzvideo',
    tutorial: 'Anleitung',
    advert: 'Werbung',
    story: 'Geschichte',
  },
  tone: 'Ton',
  tones: { energetic: 'Lebhaft', calm: 'Ruhig', funny: 'Witzig' },
  length: 'Länge',
  hook: 'Einstieg',
  scenes: 'Szenen',
};
