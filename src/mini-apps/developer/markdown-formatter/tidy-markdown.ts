import { Lexer, type MarkedToken } from 'marked';
import type { Steps } from '@/lib/batches';

const WINDOW_LENGTH = 64 * 1024;
const FRONT_MATTER_PATTERN = /^---\n[^\n][^]*?\n---\n/;
// An escaped pipe stays inside its cell.
const CELL_SEPARATOR_PATTERN = /(?<=(?:^|[^\\])(?:\\\\)*)\|/;

function alignTable(source: string): string {
  const rows = source.split('\n').map(line => {
    const cells = line.trim().replace(/^\|/, '').split(CELL_SEPARATOR_PATTERN);
    return (cells.at(-1) === '' ? cells.slice(0, -1) : cells).map(cell =>
      cell.trim(),
    );
  });
  const widths: number[] = [];
  rows.forEach((cells, index) =>
    cells.forEach(
      (cell, column) =>
        (widths[column] = Math.max(
          widths[column] ?? 3,
          index === 1 ? 0 : cell.length,
        )),
    ),
  );
  const padCell = (cell: string, width: number, isRule: boolean): string =>
    isRule
      ? cell.replace(/-+/, '-'.repeat(width - cell.replace(/-/g, '').length))
      : cell.padEnd(width);
  return rows
    .map(
      (cells, index) =>
        `| ${cells
          .map((cell, column) => padCell(cell, widths[column], index === 1))
          .join(' | ')} |`,
    )
    .join('\n');
}

/** Lexes a window at a time. Its last blocks may be cut off, so they are lexed again with the next. */
function* lexBlocks(text: string): Generator<MarkedToken> {
  let offset = 0;
  let windowLength = WINDOW_LENGTH;
  while (offset + windowLength < text.length) {
    const tokens = new Lexer()
      .blockTokens(text.slice(offset, offset + windowLength), [])
      .slice(0, -3) as MarkedToken[];
    const source = tokens.map(token => token.raw).join('');
    if (source !== '' && text.startsWith(source, offset)) {
      yield* tokens;
      offset += source.length;
    } else {
      windowLength *= 2;
    }
  }
  yield* new Lexer().blockTokens(text.slice(offset), []) as MarkedToken[];
}

function formatBlock(token: MarkedToken): string {
  const source = token.raw.replace(/^\n+|\n+$/g, '');
  // A heading that spans lines, or ends in #, would change its text as a single # line.
  if (token.type === 'heading' && !/\n|#$/.test(token.text)) {
    return `${'#'.repeat(token.depth)} ${token.text}`.trim();
  }
  if (token.type === 'table') {
    return alignTable(source);
  }
  return token.type === 'paragraph' ? source.trimEnd() : source;
}

/** Normalizes headings, aligns tables and puts one blank line between blocks. Everything else stays as typed. */
export function* tidyMarkdown(input: string): Steps<string> {
  const text = input.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const frontMatter = text.match(FRONT_MATTER_PATTERN)?.[0] ?? '';
  const body = text.slice(frontMatter.length);
  const blocks = frontMatter ? [frontMatter.trimEnd()] : [];
  let offset = 0;
  for (const token of lexBlocks(body)) {
    // The lexer emits no token for a repeated link definition; text without a token is kept.
    const start = body.indexOf(token.raw, offset);
    if (start === -1) {
      break;
    }
    blocks.push(
      body.slice(offset, start).trim(),
      token.type === 'space' ? '' : formatBlock(token),
    );
    offset = start + token.raw.length;
    yield offset / body.length;
  }
  blocks.push(body.slice(offset).replace(/^\n+|\s+$/g, ''));
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
