import { eq } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { matchSearchText } from '@/db/search-index';
import { foldText } from '@/lib/text';
import { type CalendarEvent, events } from './schema';

export function listEvents(
  database: Database,
  query = '',
): Promise<CalendarEvent[]> {
  return database
    .select()
    .from(events)
    .where(matchSearchText(events.searchText, query))
    .orderBy(events.searchText);
}

export async function saveEvent(
  database: Database,
  event: CalendarEvent,
): Promise<void> {
  const row = { ...event, searchText: foldText(event.title) };
  await database
    .insert(events)
    .values(row)
    .onConflictDoUpdate({ target: events.id, set: row });
}

export async function deleteEvent(
  database: Database,
  id: string,
): Promise<void> {
  await database.delete(events).where(eq(events.id, id));
}
