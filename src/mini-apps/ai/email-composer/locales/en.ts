export const en = {
  description: 'Say what you need. Get an email that is ready to send.',
  recipient: 'To',
  recipientPlaceholder: 'My landlord, a client, the team…',
  instructions: 'What should it say?',
  instructionsPlaceholder:
    'The kitchen tap is dripping. Ask for a repair before Friday.',
  tone: 'Tone',
  tones: {
    friendly: 'Friendly',
    formal: 'Formal',
    direct: 'Direct',
    apologetic: 'Apologetic',
  },
  length: 'Length',
  lengths: { short: 'Short', medium: 'Medium', long: 'Long' },
  subject: 'Subject',
  openInMail: 'Open in mail app',
  noMailApp: 'No mail app is set up. Copy the text instead.',
};
