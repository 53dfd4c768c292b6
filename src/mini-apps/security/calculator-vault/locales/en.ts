export const en = {
  display: 'Display',
  error: 'Error',
  deleteDigit: 'Delete digit',
  lockout: 'Try again in {{seconds}} s',
  pinHint:
    '4 to 8 digits. Typed into the calculator and followed by =, it opens your vault.',
  currentPinHint: 'Confirm with your current vault PIN.',
  changePin: 'Change PIN',
  pinChanged: 'PIN changed',
  setup: {
    title: 'Save your recovery code',
    message:
      "It is shown only once, and it's the only way in if you forget the PIN.",
    disguise: 'From now on this tool is called Calculator.',
    open: 'Type your PIN, then =, to open the vault.',
    recover: 'Hold = for two seconds to enter the recovery code.',
    finish: 'I saved the code',
  },
  recovery: {
    title: 'Recovery',
    code: 'Recovery code',
    wrong: "That code isn't right.",
    submit: 'Continue',
  },
  vault: 'Vault',
  lock: 'Lock',
  add: 'Add files',
  addPhoto: 'Choose a photo',
  addFiles: 'Choose files',
  export: 'Export encrypted file',
  importArchive: 'Import encrypted file',
  restored_one: '{{count}} file added',
  restored_other: '{{count}} files added',
  notice:
    'These files exist only on this phone, not in backups. Export them to keep a copy.',
  emptyTitle: 'Your vault is empty',
  emptyMessage:
    'Photos and files you add are encrypted, and so are their names.',
  encrypting: 'Encrypting…',
  originalRemains:
    'Added. The original remains where it was: delete it there to hide it.',
  importFailed:
    'Not everything was added. Check the free space on your phone and try again.',
  unreadable: 'Unreadable file',
  damaged: "This file is damaged and can't be decrypted.",
  noPreview: 'No preview',
  noPreviewMessage: 'Save a copy to open this file in another app.',
  saveCopy: 'Save a copy',
  deleteTitle: 'Delete this file?',
  deleteMessage: "It is removed from the vault. This can't be undone.",
};
