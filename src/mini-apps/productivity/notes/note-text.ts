/** The limits of a note, and the title and excerpt derived from its body. */
import { Buffer } from 'buffer';
import uniqBy from 'lodash-es/uniqBy';
import { countUtf8Bytes, foldText } from '@/lib/text';
import type { NoteContent } from './schema';

export const MAX_BODY_BYTES = 1024 * 1024;
export const MAX_TAG_COUNT = 30;
export const MAX_TAG_LENGTH = 50;
/** The number of leading characters from which the title and the excerpt are taken. */
export const SUMMARY_LENGTH = 400;

export function isBodyTooLarge(body: string): boolean {
  return body.length > MAX_BODY_BYTES || countUtf8Bytes(body) > MAX_BODY_BYTES;
}

/** Removes NUL and replaces lone surrogates, which the server cannot store. */
function sanitizeText(text: string): string {
  return Buffer.from(text, 'utf8').toString('utf8').replaceAll('\0', '');
}

export function normalizeTags(tags: string[]): string[] {
  const names = tags.map(tag =>
    sanitizeText(tag.trim().replace(/^#+/, '').slice(0, MAX_TAG_LENGTH)).trim(),
  );
  return uniqBy(names.filter(Boolean), foldText).slice(0, MAX_TAG_COUNT);
}

export function normalizeContent({ body, tags }: NoteContent): NoteContent {
  return { body: sanitizeText(body), tags: normalizeTags(tags) };
}

function stripMarkup(line: string): string {
  return line
    .replace(
      /^\s*(#{1,6}\s+|>\s*|([-*+]|\d+[.)])\s+(\[[ xX]\]\s*)?|```.*|-{3,}$)/,
      '',
    )
    .replace(/!?\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/(\*\*|~~|`)(.+?)\1/g, '$2')
    .trim();
}

export function summarizeBody(body: string): {
  title: string;
  excerpt: string;
} {
  const [title = '', ...otherLines] = body
    .slice(0, SUMMARY_LENGTH)
    .split('\n')
    .map(stripMarkup)
    .filter(Boolean);
  return { title, excerpt: otherLines.join(' · ') };
}
