export const en = {
  placeholder: 'Type text, or open any file.',
  invalid: "This isn't Base64: it has another character, or is cut off.",
  urlSafe: 'URL-safe',
  urlSafeHint: 'Uses - and _, without padding',
  binary: '{{size}}, not text',
};
