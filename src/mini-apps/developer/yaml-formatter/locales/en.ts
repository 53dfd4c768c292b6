export const en = {
  mode: 'Mode',
  yaml: 'Format',
  json: 'JSON',
  csv: 'CSV',
  valid: 'Valid',
};
