export const en = {
  content: 'Content',
  code: 'QR code',
  security: 'Security',
  hidden: 'Hidden network',
  tooLong:
    'This is {{byteCount}} bytes long. A QR code holds at most {{maxBytes}}.',
  types: { text: 'Text', link: 'Link', wifi: 'Wi-Fi', contact: 'Contact' },
  securityTypes: { WPA: 'WPA', WEP: 'WEP', nopass: 'Open' },
  hints: {
    text: 'Your code appears here as you type.',
    link: 'Enter a link to get its code.',
    wifi: 'Enter the name and password, and guests can join with a scan.',
    contact: 'Enter a name to make a contact card.',
  },
  fields: {
    text: 'Text',
    link: 'Link',
    ssid: 'Network name',
    password: 'Password',
    name: 'Name',
    organization: 'Company',
    phone: 'Phone',
    email: 'Email',
  },
};
