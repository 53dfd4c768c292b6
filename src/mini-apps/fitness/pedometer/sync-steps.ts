import { inArray, sql } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { addDays, toCalendarDate, toLocalInstant } from '@/lib/dates';
import type { Services } from '@/services/services';
import type { CounterReading } from '@/services/step-counter';
import { type Preference, readStoredPreference } from '@/store/preferences';
import { listLastSevenDates } from '@/templates/tracker/WeekChart';
import { counterReadings, stepDays } from './schema';

export const STEP_GOAL: Preference<number> = {
  key: 'pedometer.goal',
  defaultValue: 10_000,
};

/** The first reading is a baseline. After a reboot the counter starts again from 0. */
export function countNewSteps(
  previous: CounterReading | undefined,
  current: CounterReading,
): number {
  if (!previous) {
    return 0;
  }
  const hasRebooted =
    current.counter < previous.counter ||
    (current.bootCount ?? 0) !== (previous.bootCount ?? 0);
  return hasRebooted ? current.counter : current.counter - previous.counter;
}

/** Copies the phone's steps into the database. Resolves to false when the phone cannot count steps. */
export async function syncSteps(
  database: Database,
  services: Services,
): Promise<boolean> {
  const today = toCalendarDate(services.clock.getNow());
  const goal = await readStoredPreference(services, STEP_GOAL);
  const dates = listLastSevenDates(today);
  const history = await services.stepCounter.queryHistory(
    [...dates, addDays(today, 1)].map(date =>
      toLocalInstant(date, '00:00').getTime(),
    ),
  );
  // A past day keeps the goal that it had.
  const currentGoal = sql`iif(${stepDays.date} = ${today}, ${goal}, ${stepDays.goal})`;
  if (history) {
    const storedDays = await database
      .select()
      .from(stepDays)
      .where(inArray(stepDays.date, dates));
    // The screen polls, so only days that changed are written.
    const rows = dates
      .map((date, index) => ({ date, steps: history[index], goal }))
      .filter(row => {
        const stored = storedDays.find(day => day.date === row.date);
        return (
          row.steps > (stored?.steps ?? 0) ||
          (row.date === today && stored?.goal !== goal)
        );
      });
    if (rows.length === 0) {
      return true;
    }
    await database
      .insert(stepDays)
      .values(rows)
      .onConflictDoUpdate({
        target: stepDays.date,
        set: {
          steps: sql`max(${stepDays.steps}, excluded.steps)`,
          goal: currentGoal,
        },
      });
    return true;
  }

  const reading = await services.stepCounter.readCounter();
  if (reading) {
    await database.transaction(async transaction => {
      const [previous] = await transaction.select().from(counterReadings);
      const steps = countNewSteps(previous, reading);
      await transaction
        .insert(counterReadings)
        .values({ id: 1, ...reading })
        .onConflictDoUpdate({ target: counterReadings.id, set: reading });
      await transaction
        .insert(stepDays)
        .values({ date: today, steps, goal })
        .onConflictDoUpdate({
          target: stepDays.date,
          set: { steps: sql`${stepDays.steps} + ${steps}`, goal },
        });
    });
  }
  return reading !== null;
}
