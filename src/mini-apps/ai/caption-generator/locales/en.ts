export const en = {
  description: 'Three captions with hashtags, sized for your platform.',
  topic: 'What is the post about?',
  topicPlaceholder: 'Sunrise hike with friends',
  platform: 'Platform',
  tone: 'Tone',
  tones: {
    casual: 'Casual',
    funny: 'Funny',
    inspiring: 'Inspiring',
    professional: 'Professional',
  },
  length: '{{used}} of {{limit}} characters',
  copyOption: 'Copy caption {{number}}',
};
