export const en = {
  format: 'Format',
  text: 'Text',
  number: 'Number',
  placeholder: 'Your barcode appears here as you type.',
  hints: {
    CODE128:
      'For labels, parcels and stock. Takes letters, digits and punctuation.',
    EAN13:
      'For products and books worldwide. Enter 12 digits, and the check digit is added.',
    EAN8: 'For small packages. Enter 7 digits, and the check digit is added.',
    UPC: 'For products in North America. Enter 11 digits, and the check digit is added.',
  },
  errors: {
    notAscii: "Code 128 can't hold accents, emoji or other scripts.",
    tooLong: 'Use at most {{value}} characters.',
    notDigits: 'Use digits only.',
    wrongLength: 'Enter {{value}} digits, or one more with the check digit.',
    wrongCheckDigit:
      'The last digit should be {{value}}. Check the number for a typo.',
  },
};
