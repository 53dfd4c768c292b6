/** FSRS scheduling, shared by the flashcards and the language review. */
import { type Card, createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { addDays, type CalendarDate, toLocalInstant } from '@/lib/dates';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

/** The ts-fsrs card as JSON, with its dates in epoch milliseconds. */
export type Memory = Omit<Card, 'due' | 'last_review'> & {
  due: number;
  last_review: number;
};

const RATINGS = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
} as const;

const scheduler = fsrs();

/** `memory` is null for an item that was never reviewed. */
export function scheduleReview(
  memory: Memory | null,
  grade: Grade,
  now: Date,
): Memory {
  // ts-fsrs throws when the review precedes the last one, as it does after the clock is set back.
  const reviewedAt = new Date(
    Math.max(now.getTime(), memory?.last_review ?? 0),
  );
  const { card } = scheduler.next(
    memory ?? createEmptyCard(reviewedAt),
    reviewedAt,
    RATINGS[grade],
  );
  return {
    ...card,
    due: card.due.getTime(),
    last_review: reviewedAt.getTime(),
  };
}

/** An item is due on `date` when its due time is before this instant, in epoch milliseconds. */
export function getDueCutoff(date: CalendarDate): number {
  return toLocalInstant(addDays(date, 1), '00:00').getTime();
}
