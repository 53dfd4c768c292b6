import { defineTranslations } from '@/i18n/translations';

const en = {
  title: 'Import from your bank',
  introTitle: 'Bring in a statement',
  intro:
    "Download a CSV file from your bank, up to 20 MB. You'll see a preview first, and nothing is added twice.",
  chooseFile: 'Choose a file',
  otherFile: 'Change',
  reading: 'Reading the file',
  importing: 'Importing',
  import_one: 'Import 1 entry',
  import_other: 'Import {{number}} entries',
  imported_one: '1 entry imported',
  imported_other: '{{number}} entries imported',
  cancelled: 'Import cancelled. Nothing was added.',
  nothingNew: 'Nothing new to import',
  new: 'New',
  duplicates: 'Already added',
  skipped: 'Skipped',
  preview: 'Preview',
  columns: 'Columns',
  columnNumber: 'Column {{number}}',
  noColumn: 'None',
  chooseColumns:
    "Sundry can't tell which columns hold the date and the amount. Choose them below.",
  format: 'Format',
  defaultCurrency: 'Currency',
  includeCredits: 'Include money received',
  includeCreditsHint: 'Listed, but not counted as spending',
  roles: {
    date: 'Date',
    amount: 'Amount',
    debit: 'Money out',
    credit: 'Money in',
    direction: 'Debit or credit',
    payee: 'Payee',
    note: 'Note',
    currency: 'Currency',
    category: 'Category',
  },
  formats: {
    dateOrder: 'Dates',
    decimalMark: 'Decimal mark',
    spendingSign: 'Spending',
  },
  questions: {
    dateOrder:
      "The file doesn't show whether the day or the month comes first. How should {{example}} be read?",
    decimalMark:
      "The file doesn't show which decimal mark it uses. Which is it in {{example}}?",
    spendingSign:
      'Most amounts in this file are positive. How does it show spending?',
  },
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  point: 'Point (1,234.56)',
  comma: 'Comma (1.234,56)',
  negative: 'Negative amounts',
  positive: 'Positive amounts',
  reasons: {
    date: 'no valid date',
    amount: 'no valid amount',
    zero: 'the amount is zero',
    currency: 'unknown currency',
    columns: 'more cells than the header',
  },
};

const de: typeof en = {
  title: 'Von der Bank importieren',
  introTitle: 'Kontoauszug übernehmen',
  intro:
    'Lade bei deiner Bank eine CSV-Datei herunter, bis 20 MB. Du siehst zuerst eine Vorschau, und nichts wird doppelt eingetragen.',
  chooseFile: 'Datei wählen',
  otherFile: 'Ändern',
  reading: 'Datei wird gelesen',
  importing: 'Import läuft',
  import_one: '1 Eintrag importieren',
  import_other: '{{number}} Einträge importieren',
  imported_one: '1 Eintrag importiert',
  imported_other: '{{number}} Einträge importiert',
  cancelled: 'Import abgebrochen. Nichts wurde eingetragen.',
  nothingNew: 'Nichts Neues zu importieren',
  new: 'Neu',
  duplicates: 'Schon da',
  skipped: 'Übersprungen',
  preview: 'Vorschau',
  columns: 'Spalten',
  columnNumber: 'Spalte {{number}}',
  noColumn: 'Keine',
  chooseColumns:
    'Sundry erkennt nicht, in welchen Spalten Datum und Betrag stehen. Wähle sie unten aus.',
  format: 'Format',
  defaultCurrency: 'Währung',
  includeCredits: 'Eingänge übernehmen',
  includeCreditsHint: 'Werden gelistet, zählen aber nicht als Ausgaben',
  roles: {
    date: 'Datum',
    amount: 'Betrag',
    debit: 'Ausgang',
    credit: 'Eingang',
    direction: 'Soll oder Haben',
    payee: 'Empfänger',
    note: 'Notiz',
    currency: 'Währung',
    category: 'Kategorie',
  },
  formats: {
    dateOrder: 'Datumsangaben',
    decimalMark: 'Dezimalzeichen',
    spendingSign: 'Ausgaben',
  },
  questions: {
    dateOrder:
      'Die Datei zeigt nicht, ob Tag oder Monat zuerst steht. Wie ist {{example}} zu lesen?',
    decimalMark:
      'Die Datei zeigt nicht, welches Dezimalzeichen sie nutzt. Welches gilt für {{example}}?',
    spendingSign:
      'Die meisten Beträge in dieser Datei sind positiv. Wie stehen Ausgaben darin?',
  },
  dayFirst: 'Tag zuerst',
  monthFirst: 'Monat zuerst',
  point: 'Punkt (1,234.56)',
  comma: 'Komma (1.234,56)',
  negative: 'Negative Beträge',
  positive: 'Positive Beträge',
  reasons: {
    date: 'kein gültiges Datum',
    amount: 'kein gültiger Betrag',
    zero: 'der Betrag ist null',
    currency: 'unbekannte Währung',
    columns: 'mehr Zellen als die Kopfzeile',
  },
};

export const { useTranslate } = defineTranslations('expense-import', {
  en,
  de,
});
