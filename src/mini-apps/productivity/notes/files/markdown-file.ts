/** A note as a Markdown file with YAML front matter. */
import isPlainObject from 'lodash-es/isPlainObject';
import moment from 'moment';
import { parseDocument, stringify } from 'yaml';
import { normalizeContent, summarizeBody } from '../note-text';
import type { Note, NoteContent } from '../schema';

const FRONT_MATTER_PATTERN = /^---[ \t]*\n([\s\S]*?)\n---[ \t]*(?:\n|$)/;
const MAX_FRONT_MATTER_LENGTH = 10_000;

export interface ParsedNote extends NoteContent {
  updatedAt?: number;
}

export function formatMarkdownFile({ body, tags, updatedAt }: Note): string {
  const frontMatter = {
    title: summarizeBody(body).title,
    tags,
    updated: new Date(updatedAt).toISOString(),
  };
  return `---\n${stringify(frontMatter)}---\n${body}`;
}

/** Text between `---` lines that is not a YAML mapping belongs to the body. */
function splitFrontMatter(text: string): [Record<string, unknown>, string] {
  const match = FRONT_MATTER_PATTERN.exec(
    text.slice(0, MAX_FRONT_MATTER_LENGTH),
  );
  if (!match) {
    return [{}, text];
  }
  try {
    // The failsafe schema keeps a tag such as `2027` or `no` a string.
    const yamlDocument = parseDocument(match[1], {
      schema: 'failsafe',
      logLevel: 'error',
    });
    const fields = yamlDocument.errors.length === 0 && yamlDocument.toJS();
    return isPlainObject(fields)
      ? [fields, text.slice(match[0].length)]
      : [{}, text];
  } catch {
    // toJS throws for an unresolved alias, which is how YAML reads `*emphasis*`.
    return [{}, text];
  }
}

function parseTags(value: unknown): string[] {
  return typeof value === 'string'
    ? value.split(',')
    : Array.isArray(value)
    ? value.filter(tag => typeof tag === 'string')
    : [];
}

/** `baseName` becomes the heading of a file that has no title of its own. */
export function parseMarkdownFile(
  baseName: string,
  fileText: string,
): ParsedNote {
  const text = fileText.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const [{ title, tags, updated, ...otherFields }, content] =
    splitFrontMatter(text);
  const heading =
    typeof title === 'string'
      ? title
      : /^\s*#{1,6}\s/.test(content)
      ? ''
      : baseName;
  let body = content;
  if (heading !== '' && heading !== summarizeBody(content).title) {
    body = `# ${heading}\n\n${content.replace(/^\n+/, '')}`;
  }
  if (Object.keys(otherFields).length > 0) {
    body = `${body.trimEnd()}\n\n\`\`\`yaml\n${stringify(otherFields, {
      schema: 'failsafe',
    })}\`\`\`\n`;
  }
  const updatedAt = moment(String(updated), moment.ISO_8601, true);
  return {
    ...normalizeContent({ body, tags: parseTags(tags) }),
    updatedAt: updatedAt.isValid() ? updatedAt.valueOf() : undefined,
  };
}
