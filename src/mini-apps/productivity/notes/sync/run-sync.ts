import { eq } from 'drizzle-orm';
import type { Schemas } from '@/api/types';
import type { Database } from '@/db/database';
import { getErrorDetails } from '@/lib/errors';
import type { KeyValueStore } from '@/services/storage';
import { noteCursors } from '../schema';
import { applyReply, setSyncState, type SyncReply } from './apply-reply';
import { loadBatch, rebuildQueue } from './queue';

const MAX_BATCH_NOTES = 1000;

export interface SyncProgress {
  doneCount: number;
  totalCount: number;
}

export interface SyncOptions {
  database: Database;
  keyValueStore: KeyValueStore;
  ownerId: string;
  sendRequest(request: Schemas['SyncNotesRequest']): Promise<SyncReply>;
  /** Called after each request that changed a note. */
  onProgress?(progress: SyncProgress): void;
}

/** Pushes and pulls until the queue is empty and the server has no further page. */
export async function runSync({
  database,
  keyValueStore,
  ownerId,
  sendRequest,
  onProgress,
}: SyncOptions): Promise<void> {
  const [stored] = await database
    .select()
    .from(noteCursors)
    .where(eq(noteCursors.ownerId, ownerId));
  let cursor: string | undefined = stored?.cursor;
  let queue = await rebuildQueue(database, keyValueStore, ownerId);
  let batchLimit = MAX_BATCH_NOTES;
  let doneCount = 0;
  let hasMore = true;

  while (hasMore || queue.length > 0) {
    const batch = await loadBatch(
      database,
      ownerId,
      queue.slice(0, batchLimit),
    );
    let remainingCount = 0;
    let pulledCount = 0;
    try {
      const reply = await sendRequest({
        cursor,
        notes: batch.map(note => ({
          ...note,
          updatedAt: new Date(note.updatedAt).toISOString(),
        })),
      });
      await applyReply(database, ownerId, batch, reply);
      ({ cursor, hasMore, remainingCount } = reply);
      pulledCount = reply.notes.length;
    } catch (error) {
      // A reverse proxy can have a lower body limit than the server.
      if (getErrorDetails(error).status !== 413 || batch.length === 0) {
        throw error;
      }
      if (batch.length > 1) {
        batchLimit = Math.floor(batch.length / 2);
        continue;
      }
      await setSyncState(database, ownerId, batch, 'rejected');
      batchLimit = MAX_BATCH_NOTES;
    }
    queue = await rebuildQueue(database, keyValueStore, ownerId);
    doneCount += batch.length + pulledCount;
    if (doneCount > 0) {
      onProgress?.({
        doneCount,
        totalCount: doneCount + queue.length + remainingCount,
      });
    }
  }
}
