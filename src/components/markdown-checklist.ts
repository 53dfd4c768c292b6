/** A markdown-it rule for `- [ ]` and `- [x]` list items. */

const CHECKBOX_PATTERN = /^\[([ xX])\](?:\s+|$)/;

export interface ChecklistItem {
  /** The zero-based source line that holds the checkbox. */
  lineIndex: number;
  isChecked: boolean;
  label: string;
}

interface Token {
  type: string;
  content: string;
  map: number[] | null;
  meta: unknown;
}

/** Runs before inline parsing. Retypes each such item as `checklist_item`, with a ChecklistItem as its `meta`. */
export function markChecklistItems({ tokens }: { tokens: Token[] }): void {
  tokens.forEach((token, index) => {
    if (
      token.type !== 'list_item_open' ||
      tokens[index + 1].type !== 'paragraph_open'
    ) {
      return;
    }
    const inline = tokens[index + 2];
    const match = CHECKBOX_PATTERN.exec(inline.content);
    if (match) {
      inline.content = inline.content.slice(match[0].length);
      token.type = 'checklist_item_open';
      token.meta = {
        lineIndex: inline.map![0],
        isChecked: match[1] !== ' ',
        label: inline.content,
      } satisfies ChecklistItem;
    }
  });
}
