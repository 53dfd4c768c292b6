export const en = {
  sharePng: 'Save or share PNG',
  copyContent: 'Copy content',
};
