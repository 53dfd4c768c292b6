export const en = {
  notVerified:
    'The signature is not verified, so anyone could have made this token.',
  status: 'Expiry',
  header: 'Header',
  validity: {
    expired: 'Expired',
    early: 'Not valid yet',
    current: 'Not expired',
    unlimited: 'Never expires',
  },
  claims: { iat: 'Issued', nbf: 'Valid from', exp: 'Expires' },
  malformed:
    'A token has three parts separated by dots, and the first two hold JSON.',
  encrypted: "This token is encrypted and can't be read without its key.",
};
