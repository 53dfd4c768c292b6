export const en = {
  mode: 'Mode',
  tidy: 'Tidy',
  preview: 'Preview',
  placeholder: '# Title',
  truncated: 'Only the beginning is previewed.',
};
