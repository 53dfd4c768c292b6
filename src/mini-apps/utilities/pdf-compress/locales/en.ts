export const en = {
  introTitle: 'Make a PDF smaller',
  introMessage: 'Pictures are scaled down, and text stays sharp.',
  level: 'Compression',
  levels: { light: 'Light', balanced: 'Balanced', strong: 'Strong' },
  hints: {
    light: 'For printing · {{dpi}} dpi',
    balanced: 'For email and reading · {{dpi}} dpi',
    strong: 'For tight upload limits · {{dpi}} dpi',
  },
  compress: 'Compress',
  fileName: '{{name}} (compressed)',
  done: '{{percent}} smaller',
  before: 'Before',
  after: 'After',
  unchangedTitle: 'Already compact',
  unchangedMessage:
    "This level can't get it below {{size}}, so keep your original.",
};
