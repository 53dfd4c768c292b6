import type { en } from './en';

export const de: typeof en = {
  sharePng: 'PNG sichern oder teilen',
  copyContent: 'Inhalt kopieren',
};
