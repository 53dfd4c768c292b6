export const en = {
  description: 'A short instrumental piece, as audio and MIDI.',
  mood: 'Mood',
  moods: {
    calm: 'Calm',
    happy: 'Happy',
    melancholic: 'Melancholic',
    dramatic: 'Dramatic',
    dreamy: 'Dreamy',
  },
  tempo: 'Tempo',
  bpm: '{{tempo}} BPM',
  length: 'Length',
  idea: 'Your idea',
  ideaPlaceholder: 'A lullaby for a rainy evening',
  play: 'Play',
  pause: 'Pause',
  shareMidi: 'Share as MIDI',
};
