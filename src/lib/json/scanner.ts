// The package's main file is a UMD bundle, whose requires Metro cannot follow.
export { createScanner } from 'jsonc-parser/lib/esm/main.js';

/** jsonc-parser's SyntaxKind, which is a const enum that Babel cannot inline. */
export const Token = {
  OpenBrace: 1,
  CloseBrace: 2,
  OpenBracket: 3,
  CloseBracket: 4,
  Comma: 5,
  Colon: 6,
  Null: 7,
  True: 8,
  False: 9,
  String: 10,
  Number: 11,
  LineComment: 12,
  BlockComment: 13,
  LineBreak: 14,
  Whitespace: 15,
  End: 17,
} as const;
