import { and, eq } from 'drizzle-orm';
import chunk from 'lodash-es/chunk';
import groupBy from 'lodash-es/groupBy';
import type { Database } from '@/db/database';
import { matchSearchText } from '@/db/search-index';
import type { CalendarDate } from '@/lib/dates';
import { foldText } from '@/lib/text';
import { type Habit, habitCheckins, habits } from './schema';

const ROWS_PER_STATEMENT = 500;

export interface CheckinChange {
  habitId: string;
  date: CalendarDate;
  isChecked: boolean;
}

export async function listHabits(
  database: Database,
  query = '',
): Promise<Habit[]> {
  const rows = await database
    .select()
    .from(habits)
    .where(matchSearchText(habits.searchText, query))
    .orderBy(habits.createdOn, habits.searchText);
  if (rows.length === 0) {
    return [];
  }
  const checkinsByHabitId = groupBy(
    await database
      .select()
      .from(habitCheckins)
      .orderBy(habitCheckins.habitId, habitCheckins.date),
    'habitId',
  );
  return rows.map(row => ({
    ...row,
    checkins: (checkinsByHabitId[row.id] ?? []).map(checkin => checkin.date),
  }));
}

/** Adds `checkins` to those that are stored. */
export function saveHabit(
  database: Database,
  { checkins, ...settings }: Habit,
): Promise<void> {
  const row = { ...settings, searchText: foldText(settings.name) };
  return database.transaction(async transaction => {
    await transaction
      .insert(habits)
      .values(row)
      .onConflictDoUpdate({ target: habits.id, set: row });
    for (const dates of chunk(checkins, ROWS_PER_STATEMENT)) {
      await transaction
        .insert(habitCheckins)
        .values(dates.map(date => ({ habitId: row.id, date })))
        .onConflictDoNothing();
    }
  });
}

export async function deleteHabit(
  database: Database,
  id: string,
): Promise<void> {
  await database.delete(habits).where(eq(habits.id, id));
}

export async function setCheckin(
  database: Database,
  { habitId, date, isChecked }: CheckinChange,
): Promise<void> {
  if (isChecked) {
    await database
      .insert(habitCheckins)
      .values({ habitId, date })
      .onConflictDoNothing();
  } else {
    await database
      .delete(habitCheckins)
      .where(
        and(eq(habitCheckins.habitId, habitId), eq(habitCheckins.date, date)),
      );
  }
}
