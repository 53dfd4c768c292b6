import type { en } from './en';

export const de: typeof en = {
  translate: 'Übersetzen',
  detect: 'Erkennen',
  sourceLanguage: 'Von',
  targetLanguage: 'Nach',
  swap: 'Sprachen tauschen',
  text: 'Text',
  textPlaceholder:
    'Tippe, füge ein oder hänge ein Foto von Schild oder Speisekarte an.',
  recent: 'Zuletzt',
};
