import type { en } from './en';

export const de: typeof en = {
  description: 'Beschreibe ein Bild und erhalte es in deinem Stil.',
  prompt: 'Was soll es zeigen?',
  promptPlaceholder: 'Ein Leuchtturm auf einer Klippe in der Dämmerung',
  style: 'Stil',
  styles: {
    photo: 'Foto',
    illustration: 'Illustration',
    watercolor: 'Aquarell',
    render: '3D',
    sketch: 'Skizze',
  },
  shape: 'Format',
  shapes: { square: 'Quadrat', portrait: 'Hoch', landscape: 'Quer' },
};
