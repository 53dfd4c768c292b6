import type { en } from './en';

export const de: typeof en = {
  mode: 'Modus',
  output: 'Ausgabe',
  modes: { csv: 'Tabelle', json: 'JSON', yaml: 'YAML' },
  table: 'Tabelle',
  size: 'Zeilen: {{rows}} · Spalten: {{columns}}',
  truncated:
    'Nur ein Teil der Tabelle wird angezeigt. Mit Teilen erhältst du alles.',
  delimiter: 'Trennzeichen für Kopieren und Teilen',
  delimiters: {
    comma: 'Komma',
    semicolon: 'Semikolon',
    tab: 'Tab',
    pipe: 'Strich',
  },
};
