import type { en } from './en';

export const de: typeof en = {
  output: 'Ausgabe',
  placeholder: 'Tippe Text oder öffne eine Datei.',
  expected: 'Mit einem Hash vergleichen (optional)',
  hmacKey: 'HMAC-Schlüssel (optional)',
  match: 'Stimmt überein',
  mismatch: 'Keiner der Hashes stimmt überein.',
};
