import chunk from 'lodash-es/chunk';
import range from 'lodash-es/range';

/** Each part lists page numbers, which start at 1. */
export type SplitPlan =
  | { parts: number[][] }
  | { error: 'invalidRange' | 'pageOutOfRange' | 'tooManyParts' };

export const MAX_PART_COUNT = 200;

function limitParts(parts: number[][]): SplitPlan {
  return parts.length > MAX_PART_COUNT ? { error: 'tooManyParts' } : { parts };
}

/** Reads text such as `1, 3-4, 8-` as one part per range, in the typed order. */
export function parsePageRanges(text: string, pageCount: number): SplitPlan {
  const terms = text
    .normalize('NFKC')
    .replace(/\s*[-‐-―−]\s*/g, '-')
    .split(/[\s,;]+/)
    .filter(Boolean);
  const parts = [];
  for (const term of terms) {
    if (!/^(\d+|\d+-\d*|-\d+)$/.test(term)) {
      return { error: 'invalidRange' };
    }
    const [firstText, lastText = firstText] = term.split('-');
    const first = Number(firstText || 1);
    const last = Number(lastText || pageCount);
    if (Math.min(first, last) < 1 || Math.max(first, last) > pageCount) {
      return { error: 'pageOutOfRange' };
    }
    parts.push([...range(first, last), last]);
  }
  return limitParts(parts);
}

export function splitEvenly(pageCount: number, partSize: number): SplitPlan {
  return limitParts(chunk(range(1, pageCount + 1), partSize));
}

/** `pages` must be consecutive. */
export function formatPageRange(pages: number[]): string {
  return pages.length === 1
    ? `${pages[0]}`
    : `${pages[0]}-${pages[pages.length - 1]}`;
}
