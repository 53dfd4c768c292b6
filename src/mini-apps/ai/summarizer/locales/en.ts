export const en = {
  description: 'Get the point of a long text or document.',
  text: 'Text',
  textPlaceholder: 'Paste an article, a report or a long message.',
  length: 'Length',
  lengths: { short: 'Short', medium: 'Medium', long: 'Long' },
  keyPoints: 'Key points',
};
