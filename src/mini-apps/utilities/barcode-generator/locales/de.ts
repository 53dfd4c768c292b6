import type { en } from './en';

export const de: typeof en = {
  format: 'Format',
  text: 'Text',
  number: 'Nummer',
  placeholder: 'Dein Barcode erscheint hier, während du tippst.',
  hints: {
    CODE128:
      'Für Etiketten, Pakete und Lager. Erlaubt Buchstaben, Ziffern und Satzzeichen.',
    EAN13:
      'Für Produkte und Bücher weltweit. Gib 12 Ziffern ein, die Prüfziffer wird ergänzt.',
    EAN8: 'Für kleine Verpackungen. Gib 7 Ziffern ein, die Prüfziffer wird ergänzt.',
    UPC: 'Für Produkte in Nordamerika. Gib 11 Ziffern ein, die Prüfziffer wird ergänzt.',
  },
  errors: {
    notAscii:
      'Code 128 kann keine Umlaute, Emojis oder anderen Schriften enthalten.',
    tooLong: 'Verwende höchstens {{value}} Zeichen.',
    notDigits: 'Verwende nur Ziffern.',
    wrongLength: 'Gib {{value}} Ziffern ein, mit Prüfziffer eine mehr.',
    wrongCheckDigit:
      'Die letzte Ziffer müsste {{value}} sein. Prüfe die Nummer auf Tippfehler.',
  },
};
