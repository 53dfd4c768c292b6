export const en = {
  description: 'Slides with speaker notes, as a PowerPoint file.',
  topic: 'What is it about?',
  topicPlaceholder: 'Why our team should try a four-day week',
  audience: 'Audience',
  slides: 'Slides',
  theme: 'Theme',
  themes: {
    midnight: 'Midnight',
    paper: 'Paper',
    forest: 'Forest',
    sand: 'Sand',
  },
  previous: 'Previous slide',
  next: 'Next slide',
  position: '{{number}} of {{total}}',
  notes: 'Speaker notes',
  shareHint: 'Share exports a PPTX',
};
