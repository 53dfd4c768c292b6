export const en = {
  description: 'Cut out a person or a thing from a photo.',
  remove: 'Remove background',
  background: 'New background',
  backgrounds: {
    transparent: 'Transparent',
    white: 'White',
    black: 'Black',
    blue: 'Blue',
    green: 'Green',
    pink: 'Pink',
  },
  before: 'Original photo',
  after: 'Photo without background',
  compare: 'Compare before and after',
  details: 'PNG · {{width}} × {{height}}',
};
