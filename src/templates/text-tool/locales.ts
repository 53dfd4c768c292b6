import { defineTranslations } from '@/i18n/translations';

const en = {
  mode: 'Mode',
  encode: 'Encode',
  decode: 'Decode',
  working: 'Working…',
  errors: {
    yamlSyntax: '{{detail}}',
    duplicateKey:
      '“{{detail}}” appears twice, so converting would lose one of its values.',
    complexKey: 'A key that is a list or a map cannot be converted.',
    notATable: 'CSV needs a list of objects.',
    extraCells: 'Row {{detail}} has more cells than the header.',
    csvQuote: 'Row {{detail}} has a stray or unclosed quote.',
    tooDeep: 'This is nested too deeply.',
  },
  input: 'Input',
  output: 'Output',
  paste: 'Paste',
  openFile: 'Open file',
  outputPlaceholder: 'The result appears here as you type.',
  tooLarge: 'That is more than the {{limit}} limit.',
  largeInput: '{{size}} of text',
  largeInputHint: 'Too long to edit here',
  truncated: 'Only the beginning is shown. Share gives you all of it.',
  errorPosition: 'Line {{line}}, column {{column}}: {{message}}',
};

const de: typeof en = {
  mode: 'Modus',
  encode: 'Kodieren',
  decode: 'Dekodieren',
  working: 'In Arbeit …',
  errors: {
    yamlSyntax: 'Ungültiges YAML ({{detail}})',
    duplicateKey:
      '„{{detail}}“ kommt doppelt vor; beim Umwandeln ginge ein Wert verloren.',
    complexKey:
      'Ein Schlüssel, der eine Liste oder Map ist, lässt sich nicht umwandeln.',
    notATable: 'CSV braucht eine Liste von Objekten.',
    extraCells: 'Zeile {{detail}} hat mehr Zellen als die Kopfzeile.',
    csvQuote:
      'Zeile {{detail}} hat ein überzähliges oder offenes Anführungszeichen.',
    tooDeep: 'Das ist zu tief verschachtelt.',
  },
  input: 'Eingabe',
  output: 'Ausgabe',
  paste: 'Einfügen',
  openFile: 'Datei öffnen',
  outputPlaceholder: 'Das Ergebnis erscheint hier, während du tippst.',
  tooLarge: 'Das ist mehr als die erlaubten {{limit}}.',
  largeInput: '{{size}} Text',
  largeInputHint: 'Zu lang, um ihn hier zu bearbeiten',
  truncated: 'Nur der Anfang wird angezeigt. Mit Teilen erhältst du alles.',
  errorPosition: 'Zeile {{line}}, Spalte {{column}}: {{message}}',
};

export const { useTranslate, translate } = defineTranslations('text-tool', {
  en,
  de,
});
