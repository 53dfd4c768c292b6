/** Notes belong to an account, or to the guest until someone signs in. */
import { and, eq, notInArray } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { useSession } from '@/features/session/session-slice';
import { GUEST_OWNER_ID, noteCursors, noteHistory, notes } from './schema';

export function useOwnerId(): string {
  return useSession().user?.id ?? GUEST_OWNER_ID;
}

/** A note whose id `toOwnerId` already has stays with `fromOwnerId`. */
export function transferNotes(
  database: Database,
  fromOwnerId: string,
  toOwnerId: string,
): Promise<void> {
  return database.transaction(async transaction => {
    const takenIds = transaction
      .select({ id: notes.id })
      .from(notes)
      .where(eq(notes.ownerId, toOwnerId));
    await transaction
      .update(noteHistory)
      .set({ ownerId: toOwnerId })
      .where(
        and(
          eq(noteHistory.ownerId, fromOwnerId),
          notInArray(noteHistory.noteId, takenIds),
        ),
      );
    await transaction
      .update(notes)
      .set({ ownerId: toOwnerId, syncState: 'unsent' })
      .where(
        and(eq(notes.ownerId, fromOwnerId), notInArray(notes.id, takenIds)),
      );
  });
}

export function eraseNotes(database: Database, ownerId: string): Promise<void> {
  return database.transaction(async transaction => {
    for (const table of [notes, noteHistory, noteCursors]) {
      await transaction.delete(table).where(eq(table.ownerId, ownerId));
    }
  });
}
