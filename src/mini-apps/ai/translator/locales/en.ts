export const en = {
  translate: 'Translate',
  detect: 'Detect',
  sourceLanguage: 'From',
  targetLanguage: 'To',
  swap: 'Swap languages',
  text: 'Text',
  textPlaceholder: 'Type or paste, or attach a photo of a sign or menu.',
  recent: 'Recent',
};
