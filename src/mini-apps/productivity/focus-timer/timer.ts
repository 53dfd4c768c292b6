/** The timer's state machine. A break follows work by itself; work waits for the user. */
import clamp from 'lodash-es/clamp';
import { toCalendarDate } from '@/lib/dates';
import type { FocusSession, Timer, TimerSettings } from './schema';

const MINUTE_MS = 60_000;
const STOPPED = { durationMs: null, endsAt: null, remainingMs: null };

export const INITIAL_TIMER: Timer = {
  phase: 'work',
  roundCount: 0,
  ...STOPPED,
  workMinutes: 25,
  shortBreakMinutes: 5,
  longBreakMinutes: 15,
  roundsPerCycle: 4,
};

export type TimerCommand =
  | { type: 'start' | 'pause' | 'skip' | 'reset' | 'advance' }
  | { type: 'configure'; settings: Partial<TimerSettings> };

export function getDurationMs(timer: Timer): number {
  return timer.durationMs ?? timer[`${timer.phase}Minutes`] * MINUTE_MS;
}

export function getRemainingMs(timer: Timer, nowMs: number): number {
  const durationMs = getDurationMs(timer);
  return timer.endsAt === null
    ? timer.remainingMs ?? durationMs
    : clamp(timer.endsAt - nowMs, 0, durationMs);
}

function startPhase(timer: Timer, nowMs: number): Timer {
  return {
    ...timer,
    durationMs: getDurationMs(timer),
    endsAt: nowMs + getRemainingMs(timer, nowMs),
    remainingMs: null,
  };
}

/** Returns the timer as it is when its phase ends at `endMs`. */
export function finishPhase(timer: Timer, endMs: number): Timer {
  if (timer.phase !== 'work') {
    return {
      ...timer,
      ...STOPPED,
      phase: 'work',
      roundCount: timer.phase === 'longBreak' ? 0 : timer.roundCount,
    };
  }
  const roundCount = timer.roundCount + 1;
  return startPhase(
    {
      ...timer,
      ...STOPPED,
      roundCount,
      phase: roundCount >= timer.roundsPerCycle ? 'longBreak' : 'shortBreak',
    },
    endMs,
  );
}

/** Applies the phase ends up to `nowMs`. `session` is the work phase that ended, if one did. */
export function advanceTimer(
  stored: Timer,
  nowMs: number,
): { timer: Timer; session?: FocusSession } {
  let timer = stored;
  let session: FocusSession | undefined;
  while (timer.endsAt !== null && timer.endsAt <= nowMs) {
    if (timer.phase === 'work') {
      session = {
        endedAt: timer.endsAt,
        date: toCalendarDate(new Date(timer.endsAt)),
        durationSec: getDurationMs(timer) / 1000,
      };
    }
    timer = finishPhase(timer, timer.endsAt);
  }
  return { timer, session };
}

/** `timer` must have been advanced to `nowMs`. */
export function applyCommand(
  timer: Timer,
  command: TimerCommand,
  nowMs: number,
): Timer {
  switch (command.type) {
    case 'start':
      return startPhase(timer, nowMs);
    case 'pause':
      return timer.endsAt === null
        ? timer
        : { ...timer, endsAt: null, remainingMs: getRemainingMs(timer, nowMs) };
    case 'skip':
      return finishPhase(timer, nowMs);
    case 'reset':
      return { ...timer, ...STOPPED, phase: 'work', roundCount: 0 };
    case 'configure':
      return { ...timer, ...command.settings };
    case 'advance':
      return timer;
  }
}
