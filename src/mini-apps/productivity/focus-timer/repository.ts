import { gte } from 'drizzle-orm';
import type { Database } from '@/db/database';
import type { CalendarDate } from '@/lib/dates';
import {
  type FocusSession,
  focusSessions,
  focusTimer,
  type Timer,
} from './schema';
import {
  advanceTimer,
  applyCommand,
  INITIAL_TIMER,
  type TimerCommand,
} from './timer';

export interface FocusState {
  timer: Timer;
  sessions: FocusSession[];
}

async function getStoredTimer(database: Database): Promise<Timer> {
  const [timer = INITIAL_TIMER] = await database.select().from(focusTimer);
  return timer;
}

/** Includes what ended while the app was closed, without writing it. */
export async function getFocusState(
  database: Database,
  now: Date,
  startDate: CalendarDate = '',
): Promise<FocusState> {
  return database.transaction(async transaction => {
    const { timer, session } = advanceTimer(
      await getStoredTimer(transaction),
      now.getTime(),
    );
    const sessions = await transaction
      .select()
      .from(focusSessions)
      .where(gte(focusSessions.date, startDate))
      .orderBy(focusSessions.endedAt);
    return {
      timer,
      sessions:
        session && session.date >= startDate
          ? [...sessions, session]
          : sessions,
    };
  });
}

export function runCommand(
  database: Database,
  command: TimerCommand,
  now: Date,
): Promise<void> {
  return database.transaction(async transaction => {
    const { timer, session } = advanceTimer(
      await getStoredTimer(transaction),
      now.getTime(),
    );
    if (session) {
      await transaction
        .insert(focusSessions)
        .values(session)
        .onConflictDoNothing();
    }
    const row = { ...applyCommand(timer, command, now.getTime()), id: 1 };
    await transaction
      .insert(focusTimer)
      .values(row)
      .onConflictDoUpdate({ target: focusTimer.id, set: row });
  });
}
