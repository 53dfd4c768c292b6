export const en = {
  mode: 'Mode',
  passphrase: 'Passphrase',
  cannotDecrypt: 'Cannot decrypt',
  failureHint: 'Check the passphrase, and that the whole message was copied.',
  tooLong: 'Up to 250 KB of text can be encrypted.',
  encrypt: {
    submit: 'Encrypt',
    placeholder: 'Write or paste your message',
    hint: "Encrypted on this phone with AES-256. Nothing is saved, and a lost passphrase can't be recovered.",
  },
  decrypt: {
    submit: 'Decrypt',
    placeholder: 'Paste an encrypted message',
    hint: 'The message is decrypted on this phone and is not saved.',
  },
};
