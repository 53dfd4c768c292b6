import { Buffer } from 'buffer';
import type { Note } from '../schema';

/** UTF-8 bytes sort by code point, as Python's strings do. NUL occurs in no note. */
function encodeContent({ body, tags }: Note): Buffer {
  return Buffer.from([body, ...tags].join('\0'), 'utf8');
}

/** Positive when `left` wins. The server's `get_precedence` implements the same order. */
export function compareVersions(left: Note, right: Note): number {
  return (
    left.updatedAt - right.updatedAt ||
    Number(right.deleted) - Number(left.deleted) ||
    Buffer.compare(encodeContent(left), encodeContent(right))
  );
}
