/** Reads Anki's "Notes in Plain Text" export and CSV. */
import { decode } from 'html-entities';
import { type TaskControl } from '@/lib/batches';
import { isBlankRow, parseCsv, unescapeFormula } from '@/lib/csv';
import { foldText } from '@/lib/text';
import { MAX_SIDE_LENGTH } from '../limits';

const DIRECTIVE_PATTERN =
  /^#(separator|html|columns|tags|deck|notetype|(?:guid|notetype|deck|tags) column):(.*)$/i;
const SEPARATORS = new Map(
  Object.entries({
    tab: '\t',
    comma: ',',
    semicolon: ';',
    space: ' ',
    pipe: '|',
    colon: ':',
  }),
);
const FRONT_NAMES = [
  'front',
  'question',
  'term',
  'word',
  'vorderseite',
  'frage',
  'begriff',
];
const BACK_NAMES = [
  'back',
  'answer',
  'definition',
  'translation',
  'ruckseite',
  'antwort',
  'ubersetzung',
];
const DECK_NAMES = ['deck', 'stapel'];
const HEADER_SEARCH_ROW_COUNT = 10;
const MEDIA_PATTERN = /<img\b|\[sound:/i;
const CLOZE_PATTERN = /\{\{c\d+::([^{}]*?)(?:::([^{}]*))?\}\}/g;

export interface CardLayout {
  firstRowIndex: number;
  /** True when directives or known column names determined the layout. */
  isDeclared: boolean;
  isAnki: boolean;
  isHtml: boolean;
  /** Column indexes; an absent column is negative. */
  frontIndex: number;
  backIndex: number;
  deckIndex: number;
  guidIndex: number;
  deckName: string;
}

export interface ImportedCard {
  deckName: string;
  front: string;
  back: string;
  guid: string | null;
}
export type SkipReason = 'missingSide' | 'tooLong' | 'duplicate';
export interface ImportPlan {
  cards: ImportedCard[];
  skippedRows: { rowNumber: number; reason: SkipReason; text: string }[];
  hasMedia: boolean;
}

function readDirectives(lines: string[]): Map<string, string> {
  return new Map(
    lines.flatMap(line => {
      const match = DIRECTIVE_PATTERN.exec(line);
      return match ? [[match[1].toLowerCase(), match[2]] as const] : [];
    }),
  );
}

/** Anki's leading `#` lines are returned as rows of one cell. */
export async function parseCardRows(
  text: string,
  control?: TaskControl,
): Promise<string[][]> {
  const body = text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const preamble = /^(?:(?:#.*)?\n)*/.exec(body)![0];
  const lines = preamble.split('\n').slice(0, -1);
  const directives = readDirectives(lines);
  if (directives.size === 0) {
    return parseCsv(body, control);
  }
  const separator = directives.get('separator') ?? '';
  const delimiter =
    SEPARATORS.get(separator.trim().toLowerCase()) ?? separator[0];
  // Blank lines in place of the preamble keep the row numbers of errors right.
  const rows = await parseCsv(
    '\n'.repeat(lines.length) + body.slice(preamble.length),
    control,
    delimiter,
  );
  return [...lines.map(line => [line]), ...rows.slice(lines.length)];
}

function isComment(cells: string[]): boolean {
  return cells.length === 1 && cells[0].startsWith('#');
}

function findColumn(cells: string[], names: string[]): number {
  return cells.findIndex(cell => names.includes(foldText(cell.trim())));
}

export function detectLayout(
  rows: string[][],
  defaultDeckName: string,
): CardLayout {
  const directives = readDirectives(
    rows.filter(isComment).map(([line]) => line),
  );
  const [guidIndex, deckIndex, ...otherIndexes] = [
    'guid',
    'deck',
    'notetype',
    'tags',
  ].map(name => Number(directives.get(`${name} column`) ?? 0) - 1);
  const [frontIndex, backIndex] = [0, 1, 2, 3, 4, 5].filter(
    index => ![guidIndex, deckIndex, ...otherIndexes].includes(index),
  );
  const isAnki = directives.size > 0;
  const layout = {
    firstRowIndex: Math.max(
      0,
      rows.findIndex(cells => !isBlankRow(cells)),
    ),
    isDeclared: isAnki,
    isAnki,
    isHtml: directives.get('html')?.trim().toLowerCase() === 'true',
    frontIndex,
    backIndex,
    deckIndex,
    guidIndex,
    deckName: directives.get('deck')?.trim() || defaultDeckName,
  };
  const headerIndex = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex(
      cells =>
        findColumn(cells, FRONT_NAMES) >= 0 &&
        findColumn(cells, BACK_NAMES) >= 0,
    );
  // A card can itself read "question, answer"; a header has no complete row above it.
  const hasHeader =
    !isAnki &&
    headerIndex >= 0 &&
    rows
      .slice(0, headerIndex)
      .every(cells => cells.filter(cell => cell.trim()).length < 2);
  if (!hasHeader) {
    return layout;
  }
  const header = rows[headerIndex];
  return {
    ...layout,
    isDeclared: true,
    firstRowIndex: headerIndex + 1,
    frontIndex: findColumn(header, FRONT_NAMES),
    backIndex: findColumn(header, BACK_NAMES),
    deckIndex: findColumn(header, DECK_NAMES),
  };
}

function convertHtmlToText(html: string): string {
  return decode(
    html
      .replace(/<(?:br|div|p|li)\b[^<>]*>/gi, '\n')
      .replace(/<\/?[a-z][^<>]*>/gi, ''),
  )
    .replace(/\u00a0/g, ' ')
    .replace(/\n{3,}/g, '\n\n');
}

function readSides(cells: string[], layout: CardLayout): string[] {
  const [front, back] = [layout.frontIndex, layout.backIndex].map(index => {
    const cell = cells[index] ?? '';
    if (!layout.isAnki) {
      return unescapeFormula(cell).trim();
    }
    return (layout.isHtml ? convertHtmlToText(cell) : cell)
      .replace(/\[sound:[^[\]]*\]/g, '')
      .trim();
  });
  const question = front.replace(
    CLOZE_PATTERN,
    (_match, _answer, hint) => `[${hint ?? '…'}]`,
  );
  return question === front
    ? [front, back]
    : [question, `${front.replace(CLOZE_PATTERN, '$1')}\n${back}`.trim()];
}

/** Identifies a card across imports: by GUID, else by deck and front. */
export function getMatchKey({
  guid,
  deckName,
  front,
}: Omit<ImportedCard, 'back'>): string {
  return guid ?? `${deckName}\n${front.normalize()}`;
}

export function planImport(rows: string[][], layout: CardLayout): ImportPlan {
  const plan: ImportPlan = { cards: [], skippedRows: [], hasMedia: false };
  const matchKeys = new Set<string>();
  rows.forEach((cells, rowIndex) => {
    if (
      rowIndex < layout.firstRowIndex ||
      isBlankRow(cells) ||
      (layout.isAnki && isComment(cells))
    ) {
      return;
    }
    plan.hasMedia ||=
      layout.isAnki && cells.some(cell => MEDIA_PATTERN.test(cell));
    const [front, back] = readSides(cells, layout);
    const card = {
      front,
      back,
      guid: cells[layout.guidIndex] || null,
      deckName:
        unescapeFormula(cells[layout.deckIndex] ?? '').trim() ||
        layout.deckName,
    };
    const skipRow = (reason: SkipReason): unknown =>
      plan.skippedRows.push({
        rowNumber: rowIndex + 1,
        reason,
        text: (front || back).slice(0, 100),
      });
    if (!front || !back) {
      skipRow('missingSide');
    } else if (Math.max(front.length, back.length) > MAX_SIDE_LENGTH) {
      skipRow('tooLong');
    } else if (matchKeys.has(getMatchKey(card))) {
      skipRow('duplicate');
    } else {
      matchKeys.add(getMatchKey(card));
      plan.cards.push(card);
    }
  });
  return plan;
}
