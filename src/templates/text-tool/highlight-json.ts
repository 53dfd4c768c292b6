import type { Tone } from '@/components/Text';
import { createScanner, Token } from '@/lib/json/scanner';
import type { HighlightedSpan } from './OutputSection';

const TONE_BY_TOKEN: Record<number, Tone> = {
  [Token.String]: 'success',
  [Token.Number]: 'warning',
  [Token.Null]: 'danger',
  [Token.True]: 'danger',
  [Token.False]: 'danger',
};

/** `text` is formatter output, in which a colon directly follows each name. */
export function highlightJson(text: string): HighlightedSpan[] {
  const scanner = createScanner(text, false);
  const spans: HighlightedSpan[] = [];
  for (
    let token: number = scanner.scan();
    token !== Token.End;
    token = scanner.scan()
  ) {
    const tokenText = text.slice(
      scanner.getTokenOffset(),
      scanner.getPosition(),
    );
    const tone =
      text[scanner.getPosition()] === ':'
        ? 'link'
        : TONE_BY_TOKEN[token] ?? 'foreground';
    const previousSpan = spans.at(-1);
    if (previousSpan?.tone === tone) {
      previousSpan.text += tokenText;
    } else {
      spans.push({ text: tokenText, tone });
    }
  }
  return spans;
}
