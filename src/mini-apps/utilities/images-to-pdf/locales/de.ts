import type { en } from './en';

export const de: typeof en = {
  introTitle: 'Bilder in ein PDF verwandeln',
  introMessage: 'Jedes Bild wird eine Seite.',
  camera: 'Kamera',
  photos: 'Fotos',
  files: 'Dateien',
  order: 'Reihenfolge',
  pageSize: 'Seitengröße',
  pageSizes: { a4: 'A4', letter: 'Letter', fit: 'Wie das Bild' },
  orientation: 'Ausrichtung',
  orientations: { auto: 'Automatisch', portrait: 'Hoch', landscape: 'Quer' },
  create: 'PDF erstellen',
  fileName: 'Bilder {{date}}',
  done: '{{pages}} in einem PDF',
  unreadable:
    '„{{name}}“ ist beschädigt oder kein JPEG oder PNG. Entferne es und versuche es erneut.',
};
