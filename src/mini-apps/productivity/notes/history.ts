/** Text that another version replaced, kept on this device only. */
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Database } from '@/db/database';
import {
  type HistoryVersion,
  noteHistory,
  type NoteKey,
  type notes,
  type StoredNote,
} from './schema';

export function matchHistory({
  ownerId,
  id,
}: {
  ownerId: string;
  id: string | typeof notes.id;
}): SQL | undefined {
  return and(eq(noteHistory.ownerId, ownerId), eq(noteHistory.noteId, id));
}

export function listHistory(
  database: Database,
  key: NoteKey,
): Promise<HistoryVersion[]> {
  return database
    .select()
    .from(noteHistory)
    .where(matchHistory(key))
    .orderBy(desc(noteHistory.id));
}

/** Keeps the body of `note` in its history, unless `newBody` equals it. */
export async function archiveBody(
  database: Database,
  { ownerId, id, body, updatedAt }: StoredNote,
  newBody: string,
): Promise<void> {
  if (body !== newBody && body.trim() !== '') {
    await database
      .insert(noteHistory)
      .values({ ownerId, noteId: id, body, updatedAt });
  }
}

export async function deleteHistory(
  database: Database,
  key: NoteKey,
): Promise<void> {
  await database.delete(noteHistory).where(matchHistory(key));
}
