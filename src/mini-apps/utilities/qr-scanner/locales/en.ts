export const en = {
  view: 'View',
  tabs: { scan: 'Scan', history: 'History' },
  types: {
    text: 'Text',
    link: 'Link',
    product: 'Product',
    otpauth: 'Two-factor setup',
    wifi: 'Wi-Fi network',
    contact: 'Contact',
  },
  details: {
    network: 'Network name',
    password: 'Password',
    organization: 'Company',
    phone: 'Phone',
    email: 'Email',
  },
  openNetwork: 'No password',
  openLink: 'Open link',
  saveContact: 'Save contact',
  addAccount: 'Add account',
  unencryptedLink: "This link isn't encrypted. Don't enter passwords there.",
  passwordNotKept: "Wi-Fi passwords aren't kept in your history.",
  secretNotKept:
    "This code holds a secret key, so it isn't shown or kept in your history.",
  emptyTitle: 'No scans yet',
  emptyMessage:
    'Codes that you scan are listed here, without passwords or secret keys.',
  clear: 'Clear history',
  clearMessage: "All scans are deleted. This can't be undone.",
};
