import { defineTranslations } from '@/i18n/translations';

const en = {
  input: 'Input',
  output: 'Output',
  paste: 'Paste',
  openFile: 'Open file',
  outputPlaceholder: 'The result appears here as you type.',
  tooLarge: 'That is more than the 5 MB limit.',
  largeInput: '{{size}} of text',
  largeInputHint: 'Too long to edit here',
  truncated: 'Only the beginning is shown. Share gives you all of it.',
  errorPosition: 'Line {{line}}, column {{column}}: {{message}}',
};

const de: typeof en = {
  input: 'Eingabe',
  output: 'Ausgabe',
  paste: 'Einfügen',
  openFile: 'Datei öffnen',
  outputPlaceholder: 'Das Ergebnis erscheint hier, während du tippst.',
  tooLarge: 'Das ist mehr als die erlaubten 5 MB.',
  largeInput: '{{size}} Text',
  largeInputHint: 'Zu lang, um ihn hier zu bearbeiten',
  truncated: 'Nur der Anfang wird angezeigt. Mit Teilen erhältst du alles.',
  errorPosition: 'Zeile {{line}}, Spalte {{column}}: {{message}}',
};

export const { useTranslate } = defineTranslations('text-tool', { en, de });
