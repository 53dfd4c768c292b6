export const en = {
  add: 'Add password',
  edit: 'Edit password',
  import: 'Import passwords',
  export: 'Export encrypted file',
  exportTitle: 'Export',
  search: 'Search passwords',
  filter: 'Filter',
  all: 'All',
  weak: 'Weak',
  reused: 'Reused',
  notice:
    'Passwords exist only on this phone, not in backups. Export them to keep a copy.',
  emptyTitle: 'No passwords yet',
  emptyMessage:
    'Add one, or bring them from your browser, Bitwarden, 1Password, LastPass or KeePassXC.',
  title: 'Name',
  titleRequired: 'Enter a name or a website.',
  site: 'Website',
  username: 'Username',
  password: 'Password',
  passwordRequired: 'Enter or generate a password.',
  previousPassword: 'Previous password',
  notes: 'Notes',
  generate: 'Generate password',
  copyNamed: 'Copy {{name}}',
  revealNamed: 'Reveal {{name}}',
  hideNamed: 'Hide {{name}}',
  updated: 'Updated {{date}}',
  weakWarning: 'This password is easy to guess. Change it on the website.',
  reusedWarning: 'You use this password for another account too.',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage:
    "The password is removed from this phone. This can't be undone.",
  row: 'Row {{number}}',
  entityWarning:
    'Some passwords contain codes like &amp;, which LastPass sometimes writes by mistake. They are imported unchanged, so check them.',
  skipReasons: {
    notLogin: 'Not a login',
    noPassword: 'No password',
    malformed: 'More columns than the header',
    duplicate: 'Already saved',
  },
  errors: {
    unknown_file:
      'No passwords were found. Choose a CSV file with a password column, or a Bitwarden JSON export.',
    padded_cells:
      'This file has spaces after its commas, which would change your passwords. Export it again.',
    unbalanced_quotes:
      'A quotation mark in this file is not closed. Export it again.',
    encrypted_file:
      'This export is encrypted. Export it again without a password.',
    file_too_large: 'This file is larger than 10 MB.',
    missing_secret:
      'This password is not on this phone. Import it from an export.',
  },
};
