export const en = {
  description: 'Describe a picture, and get it in your style.',
  prompt: 'What should it show?',
  promptPlaceholder: 'A lighthouse on a cliff at dusk',
  style: 'Style',
  styles: {
    photo: 'Photo',
    illustration: 'Illustration',
    watercolor: 'Watercolor',
    render: '3D',
    sketch: 'Sketch',
  },
  shape: 'Shape',
  shapes: { square: 'Square', portrait: 'Portrait', landscape: 'Landscape' },
};
