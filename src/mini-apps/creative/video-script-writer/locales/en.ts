export const en = {
  description: 'A hook and timed scenes, ready to film.',
  topic: 'What is the video about?',
  topicPlaceholder: 'Three ways to brew better coffee at home',
  format: 'Format',
  formats: {
    short: 'Short',
    tutorial: 'Tutorial',
    advert: 'Ad',
    story: 'Story',
  },
  tone: 'Tone',
  tones: { energetic: 'Energetic', calm: 'Calm', funny: 'Funny' },
  length: 'Length',
  hook: 'Hook',
  scenes: 'Scenes',
};
