/** The ids that wait to be pushed, oldest first. Each note's `syncState` is authoritative and rebuilds the queue. */
import { and, eq, inArray, sql } from 'drizzle-orm';
import intersection from 'lodash-es/intersection';
import union from 'lodash-es/union';
import type { Database } from '@/db/database';
import { type KeyValueStore, readJsonItem } from '@/services/storage';
import { NOTE_COLUMNS } from '../repository';
import { type Note, notes } from '../schema';

const MAX_BATCH_BYTES = 1024 * 1024;

export function getQueueKey(ownerId: string): string {
  return `notes.queue.${ownerId}`;
}

export async function rebuildQueue(
  database: Database,
  store: KeyValueStore,
  ownerId: string,
): Promise<string[]> {
  const rows = await database
    .select({ id: notes.id })
    .from(notes)
    .where(and(eq(notes.ownerId, ownerId), eq(notes.syncState, 'unsent')));
  const unsentIds = rows.map(row => row.id);
  const storedIds = await readJsonItem<string[]>(store, getQueueKey(ownerId));
  const queue = union(intersection(storedIds, unsentIds), unsentIds);
  await store.setItem(getQueueKey(ownerId), JSON.stringify(queue));
  return queue;
}

/** Loads as many of `ids` as fit into one request, and at least one. */
export async function loadBatch(
  database: Database,
  ownerId: string,
  ids: string[],
): Promise<Note[]> {
  const isOwned = eq(notes.ownerId, ownerId);
  const sizes = await database
    .select({
      id: notes.id,
      sizeBytes: sql<number>`length(cast(${notes.body} as blob))`,
    })
    .from(notes)
    .where(and(isOwned, inArray(notes.id, ids)));
  const batchIds: string[] = [];
  let totalBytes = 0;
  for (const { id, sizeBytes } of sizes) {
    totalBytes += sizeBytes;
    if (batchIds.length > 0 && totalBytes > MAX_BATCH_BYTES) {
      break;
    }
    batchIds.push(id);
  }
  return database
    .select(NOTE_COLUMNS)
    .from(notes)
    .where(and(isOwned, inArray(notes.id, batchIds)));
}
