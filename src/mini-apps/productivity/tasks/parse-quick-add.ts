/** Reads a due date, a `#project` and a `!1` priority out of a typed task. */
import type { Chrono, ParsedResult } from 'chrono-node';
import { casual as germanParser } from 'chrono-node/de';
import { casual as englishParser, GB as britishParser } from 'chrono-node/en';
import moment from 'moment';
import type { Priority } from './schema';

const PROJECT_PATTERN = /(?:^|\s)#(\p{L}[\p{L}\p{M}\p{N}_-]*)(?=\s|$)/u;
const PRIORITY_PATTERN = /(?:^|\s)!([1-3])(?=\s|$)/;
// Matches that are more often ordinary words ("sun cream", "so"), a duration or a fraction than a due date.
const AMBIGUOUS_PATTERN =
  /^(sun|sat|mon|wed|so|mo|di|mi|do|fr|sa|now|jetzt|morning|afternoon|evening|night|mittag|abend|nacht|weekend|\d+\s?[/-]\s?\d+)$|^(for|für) /i;
const TRAILING_PREPOSITION_PATTERN =
  /(^|\s)(on|at|by|due|until|am|um|bis|bis zum)\s*$/i;

export interface QuickAdd {
  title: string;
  dueAt?: string;
  project?: string;
  priority?: Priority;
}

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function isDueDate({ text, start }: ParsedResult): boolean {
  return (
    !AMBIGUOUS_PATTERN.test(text.trim()) &&
    (start.isCertain('day') ||
      start.isCertain('weekday') ||
      start.isCertain('hour'))
  );
}

/** English outside the United States reads `3/4/2027` as 3 April. */
function selectParser(locale: string): Chrono {
  if (locale.startsWith('de')) {
    return germanParser;
  }
  return /^en(-US)?$/.test(locale) ? englishParser : britishParser;
}

/** A bare "at 1" to "at 6" is read as the afternoon. */
function formatDueAt({ text, start }: ParsedResult, now: Date): string {
  const dueAt = moment(start.date());
  if (!start.isCertain('hour')) {
    return dueAt.format('YYYY-MM-DD');
  }
  if (/\bat [1-6](:\d\d)?$/i.test(text) && dueAt.hour() < 12) {
    dueAt.add(12, 'hours');
    const isDateImplied =
      !start.isCertain('day') && !start.isCertain('weekday');
    if (isDateImplied && dueAt.diff(now, 'days') >= 1) {
      dueAt.subtract(1, 'day');
    }
  }
  return dueAt.format('YYYY-MM-DDTHH:mm');
}

export function parseQuickAdd(
  input: string,
  now: Date,
  locale: string,
  readsDate = true,
): QuickAdd {
  const project = PROJECT_PATTERN.exec(input)?.[1];
  const priorityText = PRIORITY_PATTERN.exec(input)?.[1];
  const text = collapseSpaces(
    input.replace(PROJECT_PATTERN, '').replace(PRIORITY_PATTERN, ''),
  );
  if (text === '') {
    return { title: input.trim() };
  }
  const result = {
    title: text,
    project,
    priority: priorityText ? (Number(priorityText) as Priority) : undefined,
  };
  const match =
    readsDate &&
    selectParser(locale)
      .parse(text, now, { forwardDate: true })
      .filter(isDueDate)
      .at(-1);
  if (!match) {
    return result;
  }
  const title = collapseSpaces(
    `${text
      .slice(0, match.index)
      .replace(TRAILING_PREPOSITION_PATTERN, '')} ${text.slice(
      match.index + match.text.length,
    )}`,
  );
  const dueAt = formatDueAt(match, now);
  return title === '' ? result : { ...result, title, dueAt };
}
