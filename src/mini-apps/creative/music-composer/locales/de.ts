import type { en } from './en';

export const de: typeof en = {
  description: 'Ein kurzes Instrumentalstück als Audio und MIDI.',
  mood: 'Stimmung',
  moods: {
    calm: 'Ruhig',
    happy: 'Fröhlich',
    melancholic: 'Melancholisch',
    dramatic: 'Dramatisch',
    dreamy: 'Verträumt',
  },
  tempo: 'Tempo',
  bpm: '{{tempo}} BPM',
  length: 'Länge',
  idea: 'Deine Idee',
  ideaPlaceholder: 'Ein Schlaflied für einen Regenabend',
  play: 'Abspielen',
  pause: 'Pause',
  shareMidi: 'Als MIDI teilen',
};
