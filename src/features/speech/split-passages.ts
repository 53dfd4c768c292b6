const MAX_PASSAGE_LENGTH = 400;
// A sentence, or else as many whole words as fit, or else a run without spaces.
const PASSAGE_PATTERN = new RegExp(
  `[^]{1,${MAX_PASSAGE_LENGTH}}?(?:[.!?]["”')]*\\s+|[。！？\\n]\\s*|$)|[^]{1,${MAX_PASSAGE_LENGTH}}\\s|[^]{1,${MAX_PASSAGE_LENGTH}}`,
  'gu',
);

/** Splits `text` into passages that any speech engine accepts. Joined, they are `text` again. */
export function splitPassages(text: string): string[] {
  return text.match(PASSAGE_PATTERN) ?? [];
}
