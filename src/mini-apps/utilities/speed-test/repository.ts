import { desc, eq } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { PAGE_SIZE } from '@/db/paging';
import { type SpeedResult, speedResults } from './schema';

export function listResults(
  database: Database,
  { offset = 0, limit = PAGE_SIZE } = {},
): Promise<SpeedResult[]> {
  return database
    .select()
    .from(speedResults)
    .orderBy(desc(speedResults.testedAt))
    .limit(limit)
    .offset(offset);
}

export async function saveResult(
  database: Database,
  result: SpeedResult,
): Promise<void> {
  await database.insert(speedResults).values(result).onConflictDoNothing();
}

export async function deleteResult(
  database: Database,
  id: string,
): Promise<void> {
  await database.delete(speedResults).where(eq(speedResults.id, id));
}
