import { defineTranslations } from '@/i18n/translations';

const en = {
  tooLarge:
    'This file is larger than 20 MB. Export a smaller part and import that.',
  notCsv:
    "This isn't a CSV file. Save or export it as CSV, then choose it again.",
  empty: 'This file is empty.',
  strayQuote:
    'Row {{rowNumber}} has a quotation mark that is never closed. Correct the row, then choose the file again.',
  notUtf8:
    "This file isn't UTF-8 text. Choose the encoding it was saved in, then check the preview.",
  wrongEncoding: "The file isn't text in this encoding. Choose another.",
  encoding: 'Encoding',
  encodings: {
    'utf-8': 'Unicode (UTF-8)',
    'windows-1252': 'Western European (Windows-1252)',
    'windows-1250': 'Central European (Windows-1250)',
    'windows-1251': 'Cyrillic (Windows-1251)',
    macintosh: 'Western European (Mac)',
    'utf-16le': 'Unicode (UTF-16)',
    'utf-16be': 'Unicode (UTF-16 big-endian)',
  },
  skipped: 'Skipped rows',
  row: 'Row {{rowNumber}}: {{reason}}',
  showMore: 'Show more',
};

const de: typeof en = {
  tooLarge:
    'Diese Datei ist größer als 20 MB. Exportiere einen kleineren Teil und importiere ihn.',
  notCsv:
    'Das ist keine CSV-Datei. Speichere oder exportiere sie als CSV und wähle sie noch einmal.',
  empty: 'Diese Datei ist leer.',
  strayQuote:
    'In Zeile {{rowNumber}} wird ein Anführungszeichen nicht geschlossen. Korrigiere die Zeile und wähle die Datei noch einmal.',
  notUtf8:
    'Diese Datei ist kein UTF-8-Text. Wähle ihre Zeichenkodierung und prüfe dann die Vorschau.',
  wrongEncoding:
    'In dieser Kodierung ist die Datei kein Text. Wähle eine andere.',
  encoding: 'Kodierung',
  encodings: {
    'utf-8': 'Unicode (UTF-8)',
    'windows-1252': 'Westeuropäisch (Windows-1252)',
    'windows-1250': 'Mitteleuropäisch (Windows-1250)',
    'windows-1251': 'Kyrillisch (Windows-1251)',
    macintosh: 'Westeuropäisch (Mac)',
    'utf-16le': 'Unicode (UTF-16)',
    'utf-16be': 'Unicode (UTF-16 Big-Endian)',
  },
  skipped: 'Übersprungene Zeilen',
  row: 'Zeile {{rowNumber}}: {{reason}}',
  showMore: 'Mehr anzeigen',
};

export const ENCODINGS = Object.keys(
  en.encodings,
) as (keyof typeof en.encodings)[];
export const { useTranslate, translate } = defineTranslations('csv-import', {
  en,
  de,
});
