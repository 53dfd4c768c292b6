import { and, desc, eq } from 'drizzle-orm';
import { PAGE_SIZE } from '@/db/paging';
import { matchSearchText } from '@/db/search-index';
import { foldText } from '@/lib/text';
import type { Dependencies } from '@/store/dependencies';
import { historyEntries, type HistoryEntry } from './schema';

const IS_LIVE = eq(historyEntries.isDeleted, false);

export interface HistoryFilter {
  miniAppId?: string;
  query: string;
}

/** iOS players and viewers choose a decoder by the file's extension. */
function getFilePath(id: string, fileName: string): string {
  return `history/${id}.${fileName.split('.').pop()}`;
}

export function listEntries(
  { database }: Dependencies,
  { miniAppId, query }: HistoryFilter,
  offset: number,
): Promise<HistoryEntry[]> {
  return database
    .select()
    .from(historyEntries)
    .where(
      and(
        IS_LIVE,
        miniAppId ? eq(historyEntries.miniAppId, miniAppId) : undefined,
        matchSearchText(historyEntries.searchText, query),
      ),
    )
    .orderBy(desc(historyEntries.createdAt))
    .limit(PAGE_SIZE)
    .offset(offset);
}

export async function getEntry(
  { database, services }: Dependencies,
  id: string,
): Promise<HistoryEntry | undefined> {
  const [row] = await database
    .select()
    .from(historyEntries)
    .where(and(IS_LIVE, eq(historyEntries.id, id)));
  if (!row?.storedFile) {
    return row;
  }
  const { name, mimeType } = row.storedFile;
  return {
    ...row,
    file: await services.fileSystem.openStoredFile(
      getFilePath(id, name),
      name,
      mimeType,
    ),
  };
}

/** Inserts `entry`, or updates and restores it. */
export function saveEntry(
  { database, services }: Dependencies,
  { file, ...entry }: HistoryEntry,
): Promise<void> {
  const changes = {
    title: entry.title,
    text: entry.text,
    result: entry.result,
    isDeleted: false,
    searchText: foldText(`${entry.title} ${entry.text}`),
  };
  return database.transaction(async transaction => {
    const updatedRows = await transaction
      .update(historyEntries)
      .set(changes)
      .where(eq(historyEntries.id, entry.id))
      .returning({ id: historyEntries.id });
    if (updatedRows.length === 0) {
      await transaction.insert(historyEntries).values({
        ...entry,
        ...changes,
        storedFile: file && { name: file.name, mimeType: file.mimeType },
      });
      if (file) {
        await services.fileSystem.storeFile(
          file,
          getFilePath(entry.id, file.name),
        );
      }
    }
  });
}

export async function deleteEntry(
  { database }: Dependencies,
  id: string,
): Promise<void> {
  await database
    .update(historyEntries)
    .set({ isDeleted: true })
    .where(eq(historyEntries.id, id));
}

export async function purgeDeletedEntries({
  database,
  services,
}: Dependencies): Promise<void> {
  for (const { id, storedFile } of await database
    .select()
    .from(historyEntries)
    .where(eq(historyEntries.isDeleted, true))) {
    if (storedFile) {
      await services.fileSystem.deleteStoredFile(
        getFilePath(id, storedFile.name),
      );
    }
    await database.delete(historyEntries).where(eq(historyEntries.id, id));
  }
}
