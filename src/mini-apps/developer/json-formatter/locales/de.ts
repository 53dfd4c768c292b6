import type { en } from './en';

export const de: typeof en = {
  mode: 'Modus',
  format: 'Formatieren',
  minify: 'Verkleinern',
  yaml: 'YAML',
  csv: 'CSV',
  valid: 'Gültig',
  indent: 'Einzug',
  spaces: '{{count}} Leerzeichen',
  tab: 'Tab',
  errors: {
    valueExpected: 'Hier wird ein Wert erwartet.',
    nameExpected: 'Hier wird ein Name in doppelten Anführungszeichen erwartet.',
    colonExpected: 'Hier wird ein Doppelpunkt erwartet.',
    commaExpected:
      'Hier wird ein Komma oder eine schließende Klammer erwartet.',
    endExpected: 'Nach dem Ende des JSON folgt weiterer Text.',
    unexpectedEnd: 'Das JSON endet zu früh.',
    invalidString:
      'Dieser String ist nicht geschlossen oder enthält ein ungültiges Escape- oder Steuerzeichen.',
    invalidNumber: 'Diese Zahl ist unvollständig.',
    comment: 'JSON erlaubt keine Kommentare.',
    outputTooLarge:
      'Das ist zu tief verschachtelt zum Einrücken. Verkleinern funktioniert.',
  },
};
