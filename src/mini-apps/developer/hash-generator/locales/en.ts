export const en = {
  output: 'Output',
  placeholder: 'Type text, or open any file.',
  expected: 'Compare with a hash (optional)',
  hmacKey: 'HMAC key (optional)',
  match: 'Match',
  mismatch: 'None of the hashes matches.',
};
