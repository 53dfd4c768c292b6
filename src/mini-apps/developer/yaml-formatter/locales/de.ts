import type { en } from './en';

export const de: typeof en = {
  mode: 'Modus',
  yaml: 'Formatieren',
  json: 'JSON',
  csv: 'CSV',
  valid: 'Gültig',
};
