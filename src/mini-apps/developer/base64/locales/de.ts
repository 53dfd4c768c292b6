import type { en } from './en';

export const de: typeof en = {
  placeholder: 'Tippe Text oder öffne eine Datei.',
  invalid:
    'Das ist kein Base64: Es enthält ein fremdes Zeichen oder ist abgeschnitten.',
  urlSafe: 'URL-sicher',
  urlSafeHint: 'Mit - und _, ohne Auffüllung',
  binary: '{{size}}, kein Text',
};
