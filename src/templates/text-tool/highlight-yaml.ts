import { CST, Lexer } from 'yaml';
import type { Tone } from '@/components/Text';
import type { HighlightedSpan } from './OutputSection';

const TONE_BY_TYPE: Partial<Record<CST.TokenType, Tone>> = {
  comment: 'muted',
  anchor: 'warning',
  alias: 'warning',
  tag: 'warning',
  'single-quoted-scalar': 'success',
  'double-quoted-scalar': 'success',
};
// The lexer inserts these markers, which are not part of the text.
const MARKERS: string[] = [CST.DOCUMENT, CST.FLOW_END, CST.SCALAR];

export function highlightYaml(text: string): HighlightedSpan[] {
  const lexemes = [...new Lexer().lex(text)];
  return lexemes.flatMap((lexeme, index) => {
    const type =
      lexemes[index - 1] === CST.SCALAR ? null : CST.tokenType(lexeme);
    const tone =
      lexemes[index + 1] === ':'
        ? 'link'
        : (type && TONE_BY_TYPE[type]) ?? 'foreground';
    return MARKERS.includes(lexeme) ? [] : [{ text: lexeme, tone }];
  });
}
