import { and, eq, inArray, sql } from 'drizzle-orm';
import partition from 'lodash-es/partition';
import type { Schemas } from '@/api/types';
import type { Database } from '@/db/database';
import { archiveBody, deleteHistory } from '../history';
import { writeVersions } from '../repository';
import { type Note, noteCursors, notes, type StoredNote } from '../schema';
import { compareVersions } from './compare-versions';

export type SyncReply = Schemas['SyncedNotes'];

/** Skips a note that was edited after `versions` were read, so that it stays queued. */
export async function setSyncState(
  database: Database,
  ownerId: string,
  versions: Note[],
  syncState: StoredNote['syncState'],
): Promise<void> {
  if (versions.length === 0) {
    return;
  }
  const keys = JSON.stringify(
    versions.map(({ id, updatedAt }) => [id, updatedAt]),
  );
  await database
    .update(notes)
    .set({ syncState })
    .where(
      and(
        eq(notes.ownerId, ownerId),
        sql`(${notes.id}, ${notes.updatedAt}) in (select value ->> 0, value ->> 1 from json_each(${keys}))`,
      ),
    );
}

/** A device cannot tell whether the winner's author saw its text, so it keeps all text that it wrote. */
async function retireVersion(
  database: Database,
  loser: StoredNote,
  winner: Note,
): Promise<void> {
  const isPurge = winner.deleted && winner.body === '';
  const isUnsentEdit = loser.syncState !== 'synced' && !loser.deleted;
  if (isPurge && !isUnsentEdit) {
    await deleteHistory(database, loser);
  } else if (loser.isLocalVersion) {
    await archiveBody(database, loser, winner.body);
  }
}

async function mergeVersions(
  database: Database,
  ownerId: string,
  versions: Note[],
): Promise<void> {
  const ids = versions.map(version => version.id);
  const storedNotes = await database
    .select()
    .from(notes)
    .where(and(eq(notes.ownerId, ownerId), inArray(notes.id, ids)));
  const storedById = new Map(storedNotes.map(note => [note.id, note]));
  const winners: Note[] = [];
  const equalVersions: Note[] = [];
  for (const version of versions) {
    const stored = storedById.get(version.id);
    const order = stored ? compareVersions(version, stored) : 1;
    if (order === 0) {
      equalVersions.push(version);
    } else if (order > 0) {
      winners.push(version);
      if (stored) {
        await retireVersion(database, stored, version);
      }
    }
  }
  await writeVersions(database, ownerId, winners, 'server');
  await setSyncState(database, ownerId, equalVersions, 'synced');
}

/** Commits the pulled notes, the acknowledgement of `batch` and the cursor together. */
export function applyReply(
  database: Database,
  ownerId: string,
  batch: Note[],
  reply: SyncReply,
): Promise<void> {
  const rejectedIds = new Set(
    reply.rejected.map(({ index }) => batch[index].id),
  );
  const [rejected, accepted] = partition(batch, note =>
    rejectedIds.has(note.id),
  );
  const pulled = reply.notes.map(note => ({
    ...note,
    updatedAt: Date.parse(note.updatedAt),
  }));
  return database.transaction(async transaction => {
    if (reply.isReset) {
      await transaction
        .update(notes)
        .set({ syncState: 'unsent' })
        .where(eq(notes.ownerId, ownerId));
    }
    await mergeVersions(transaction, ownerId, pulled);
    await setSyncState(transaction, ownerId, accepted, 'synced');
    await setSyncState(transaction, ownerId, rejected, 'rejected');
    await transaction
      .insert(noteCursors)
      .values({ ownerId, cursor: reply.cursor })
      .onConflictDoUpdate({
        target: noteCursors.ownerId,
        set: { cursor: reply.cursor },
      });
  });
}
