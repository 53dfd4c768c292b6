export const en = {
  original: 'Original',
  changed: 'Changed',
  originalPlaceholder: 'The earlier text',
  changedPlaceholder: 'The later text',
  ignoreWhitespace: 'Ignore indentation',
  identical: 'The texts are the same.',
  tooDifferent: 'These texts differ too much to compare here.',
};
