import { and, desc, eq, exists, ne, or, type SQL, sql } from 'drizzle-orm';
import chunk from 'lodash-es/chunk';
import type { Database } from '@/db/database';
import { matchSearchText } from '@/db/search-index';
import { AppError } from '@/lib/errors';
import { foldText } from '@/lib/text';
import { archiveBody, deleteHistory, matchHistory } from './history';
import {
  isBodyTooLarge,
  normalizeContent,
  SUMMARY_LENGTH,
  summarizeBody,
} from './note-text';
import {
  type Note,
  type NoteContent,
  noteHistory,
  type NoteKey,
  notes,
  type StoredNote,
} from './schema';

const ROWS_PER_STATEMENT = 500;

export const NOTE_COLUMNS = {
  id: notes.id,
  body: notes.body,
  tags: notes.tags,
  updatedAt: notes.updatedAt,
  deleted: notes.deleted,
};

export interface NoteFilter {
  ownerId: string;
  isTrash?: boolean;
  query?: string;
  tag?: string;
}

export interface NoteSummary
  extends Pick<StoredNote, 'id' | 'tags' | 'updatedAt' | 'syncState'> {
  title: string;
  excerpt: string;
}

export interface NoteEdit extends NoteKey, NoteContent {
  /** The `updatedAt` of the version that was edited. Any other stored version moves to the history. */
  baseUpdatedAt?: number;
}

export type NoteCounts = Record<'total' | 'unsent' | 'rejected', number>;

function matchKey({ ownerId, id }: NoteKey): SQL | undefined {
  return and(eq(notes.ownerId, ownerId), eq(notes.id, id));
}

function matchFilter(
  database: Database,
  { ownerId, isTrash = false, query = '', tag }: NoteFilter,
): SQL | undefined {
  const history = database
    .select({ id: noteHistory.id })
    .from(noteHistory)
    .where(matchHistory({ ownerId, id: notes.id }));
  return and(
    eq(notes.ownerId, ownerId),
    eq(notes.deleted, isTrash),
    isTrash ? or(ne(notes.body, ''), exists(history)) : undefined,
    tag
      ? sql`exists (select 1 from json_each(${notes.tags}) where value = ${tag})`
      : undefined,
    matchSearchText(notes.searchText, query),
  );
}

export async function listNoteSummaries(
  database: Database,
  filter: NoteFilter,
  limit: number,
  offset = 0,
): Promise<NoteSummary[]> {
  const rows = await database
    .select({
      id: notes.id,
      tags: notes.tags,
      updatedAt: notes.updatedAt,
      syncState: notes.syncState,
      opening: sql<string>`substr(${notes.body}, 1, ${SUMMARY_LENGTH})`,
    })
    .from(notes)
    .where(matchFilter(database, filter))
    .orderBy(desc(notes.updatedAt), desc(notes.id))
    .limit(limit)
    .offset(offset);
  return rows.map(({ opening, ...row }) => ({
    ...row,
    ...summarizeBody(opening),
  }));
}

export function listNotes(
  database: Database,
  filter: NoteFilter,
): Promise<Note[]> {
  return database
    .select(NOTE_COLUMNS)
    .from(notes)
    .where(matchFilter(database, filter))
    .orderBy(desc(notes.updatedAt));
}

export async function getNote(
  database: Database,
  key: NoteKey,
): Promise<StoredNote | undefined> {
  const [note] = await database.select().from(notes).where(matchKey(key));
  return note;
}

/** The most used tags come first. */
export async function listTags(
  database: Database,
  ownerId: string,
  limit: number,
): Promise<string[]> {
  const rows = await database.values<[string]>(
    sql`select value from ${notes}, json_each(${
      notes.tags
    }) where ${matchFilter(database, {
      ownerId,
    })} group by value order by count(*) desc, value limit ${limit}`,
  );
  return rows.map(([tag]) => tag);
}

export async function countNotes(
  database: Database,
  ownerId: string,
): Promise<NoteCounts> {
  const countRows = (condition: SQL): SQL =>
    sql`(select count(*) from ${notes} where ${and(
      eq(notes.ownerId, ownerId),
      condition,
    )})`;
  const [[total, unsent, rejected]] = await database.values<number[]>(
    sql`select ${countRows(eq(notes.deleted, false))}, ${countRows(
      eq(notes.syncState, 'unsent'),
    )}, ${countRows(eq(notes.syncState, 'rejected'))}`,
  );
  return { total, unsent, rejected };
}

/** Inserts or replaces `versions`. Those of a `local` origin join the sync queue. */
export async function writeVersions(
  database: Database,
  ownerId: string,
  versions: Note[],
  origin: 'local' | 'server',
): Promise<void> {
  for (const batch of chunk(versions, ROWS_PER_STATEMENT)) {
    await database
      .insert(notes)
      .values(
        batch.map(version => ({
          ...version,
          ownerId,
          syncState:
            origin === 'local' ? ('unsent' as const) : ('synced' as const),
          isLocalVersion: origin === 'local',
          searchText: foldText([version.body, ...version.tags].join('\n')),
        })),
      )
      .onConflictDoUpdate({
        target: [notes.ownerId, notes.id],
        set: {
          body: sql`excluded.body`,
          tags: sql`excluded.tags`,
          updatedAt: sql`excluded.updated_at`,
          deleted: sql`excluded.deleted`,
          syncState: sql`excluded.sync_state`,
          isLocalVersion: sql`excluded.is_local_version`,
          searchText: sql`excluded.search_text`,
        },
      });
  }
}

/** An edit supersedes the version that it was made on, whatever the device's clock says. */
function getEditTime(note: Note | undefined, now: Date): number {
  return Math.max(now.getTime(), (note?.updatedAt ?? 0) + 1);
}

/** Resolves to the `updatedAt` of the new version. */
export async function saveNote(
  database: Database,
  edit: NoteEdit,
  now: Date,
): Promise<number> {
  if (isBodyTooLarge(edit.body)) {
    throw new AppError('note_too_large');
  }
  const content = normalizeContent(edit);
  return database.transaction(async transaction => {
    const stored = await getNote(transaction, edit);
    if (stored && stored.updatedAt !== edit.baseUpdatedAt) {
      await archiveBody(transaction, stored, content.body);
    }
    const updatedAt = getEditTime(stored, now);
    await writeVersions(
      transaction,
      edit.ownerId,
      [{ id: edit.id, ...content, updatedAt, deleted: false }],
      'local',
    );
    return updatedAt;
  });
}

export function setNoteDeleted(
  database: Database,
  key: NoteKey,
  deleted: boolean,
  now: Date,
): Promise<void> {
  return database.transaction(async transaction => {
    const stored = await getNote(transaction, key);
    if (stored) {
      await writeVersions(
        transaction,
        key.ownerId,
        [{ ...stored, deleted, updatedAt: getEditTime(stored, now) }],
        'local',
      );
    }
  });
}

/** Erases the text of the trashed note `id`, or of all trashed notes. The tombstones stay. */
export function purgeTrash(
  database: Database,
  { ownerId, id }: { ownerId: string; id?: string },
): Promise<void> {
  return database.transaction(async transaction => {
    const trashedNotes = await listNotes(transaction, {
      ownerId,
      isTrash: true,
    });
    const tombstones = trashedNotes
      .filter(note => id === undefined || note.id === id)
      // The clock is not used, so that an edit made elsewhere after the deletion still wins.
      .map(note => ({
        ...note,
        body: '',
        tags: [],
        updatedAt: note.updatedAt + 1,
      }));
    await writeVersions(transaction, ownerId, tombstones, 'local');
    for (const tombstone of tombstones) {
      await deleteHistory(transaction, { ownerId, id: tombstone.id });
    }
  });
}
