export const en = {
  passphrase: 'Passphrase',
  confirmation: 'Repeat passphrase',
  tooShort: 'Use at least {{length}} characters.',
  mismatch: "The passphrases don't match.",
  introTitle: 'Keep a safe copy',
  introMessage:
    'Everything goes into one encrypted file, which you can import on any phone with Sundry.',
  readyTitle: 'Your file is ready',
  readyMessage: 'Save it somewhere other than this phone.',
  saveFile: 'Save file',
  export: {
    title: 'Choose a passphrase',
    message: "Without it the file can't be opened, and nobody can recover it.",
    submit: 'Export',
  },
  import: {
    title: 'Open encrypted file',
    message: 'Enter the passphrase you chose for this export.',
    submit: 'Open',
  },
  errors: {
    cannot_decrypt:
      'Cannot decrypt. The passphrase is wrong or the file is damaged.',
    unsupported_cost:
      "Cannot decrypt. It asks for settings that Sundry doesn't accept.",
    wrong_archive: "This file wasn't exported from this tool.",
  },
};
