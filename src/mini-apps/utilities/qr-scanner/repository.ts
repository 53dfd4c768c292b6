import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { PAGE_SIZE } from '@/db/paging';
import { matchSearchText } from '@/db/search-index';
import { foldText } from '@/lib/text';
import { redactScan } from './scan-content';
import { type Scan, scans } from './schema';

export function listScans(
  database: Database,
  { query = '', offset = 0, limit = PAGE_SIZE } = {},
): Promise<Scan[]> {
  return database
    .select()
    .from(scans)
    .where(matchSearchText(scans.searchText, query))
    .orderBy(desc(scans.scannedAt))
    .limit(limit)
    .offset(offset);
}

export async function getScan(
  database: Database,
  id: string,
): Promise<Scan | undefined> {
  return (await database.select().from(scans).where(eq(scans.id, id)))[0];
}

/** Stores `scan` without its secrets, in place of an earlier scan of the same code. */
export async function saveScan(database: Database, scan: Scan): Promise<void> {
  const text = redactScan(scan);
  if (text !== null) {
    await database.transaction(async transaction => {
      await transaction
        .delete(scans)
        .where(and(eq(scans.format, scan.format), eq(scans.text, text)));
      await transaction
        .insert(scans)
        .values({ ...scan, text, searchText: foldText(text) });
    });
  }
}

export async function deleteScan(
  database: Database,
  id: string,
): Promise<void> {
  await database.delete(scans).where(eq(scans.id, id));
}

export async function deleteAllScans(database: Database): Promise<void> {
  await database.delete(scans);
}
