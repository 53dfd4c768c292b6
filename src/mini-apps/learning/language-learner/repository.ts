import { and, eq, isNotNull, max } from 'drizzle-orm';
import type { Database } from '@/db/database';
import {
  getDueCutoff,
  scheduleReview,
} from '@/features/spaced-repetition/scheduler';
import { type CalendarDate, toCalendarDate } from '@/lib/dates';
import { computeStreak } from '@/lib/streak';
import type { Course } from './course';
import { learnedWords, quizResults } from './schema';

export interface CourseProgress {
  /** In percent, by the id of each completed lesson. */
  bestScores: Record<string, number>;
  wordCount: number;
  /** Most overdue first. */
  dueWordIds: string[];
  /** Consecutive days with a quiz in any course. */
  streak: number;
}

export interface QuizOutcome {
  course: Course;
  lessonId?: string;
  wordIds: string[];
  missedIds: string[];
}

function listWords(
  database: Database,
  course: Course,
): Promise<(typeof learnedWords.$inferSelect)[]> {
  return database
    .select()
    .from(learnedWords)
    .where(eq(learnedWords.course, course));
}

export async function getCourseProgress(
  database: Database,
  course: Course,
  today: CalendarDate,
): Promise<CourseProgress> {
  const scores = await database
    .select({
      lessonId: quizResults.lessonId,
      best: max(quizResults.scorePercent),
    })
    .from(quizResults)
    .where(and(eq(quizResults.course, course), isNotNull(quizResults.lessonId)))
    .groupBy(quizResults.lessonId);
  const days = await database
    .selectDistinct({ date: quizResults.date })
    .from(quizResults)
    .orderBy(quizResults.date);
  const words = await listWords(database, course);
  const cutoff = getDueCutoff(today);
  return {
    bestScores: Object.fromEntries(
      scores.map(({ lessonId, best }) => [lessonId, best]),
    ),
    wordCount: words.length,
    dueWordIds: words
      .filter(({ memory }) => memory.due < cutoff)
      .sort((a, b) => a.memory.due - b.memory.due)
      .map(({ wordId }) => wordId),
    streak: computeStreak(
      days.map(({ date }) => date),
      today,
    ).current,
  };
}

export function saveQuiz(
  database: Database,
  { course, lessonId, wordIds, missedIds }: QuizOutcome,
  now: Date,
): Promise<void> {
  return database.transaction(async transaction => {
    await transaction.insert(quizResults).values({
      course,
      lessonId,
      date: toCalendarDate(now),
      scorePercent: Math.round((1 - missedIds.length / wordIds.length) * 100),
    });
    const memories = new Map(
      (await listWords(transaction, course)).map(word => [
        word.wordId,
        word.memory,
      ]),
    );
    for (const wordId of wordIds) {
      const memory = scheduleReview(
        memories.get(wordId) ?? null,
        missedIds.includes(wordId) ? 'again' : 'good',
        now,
      );
      await transaction
        .insert(learnedWords)
        .values({ course, wordId, memory })
        .onConflictDoUpdate({
          target: [learnedWords.course, learnedWords.wordId],
          set: { memory },
        });
    }
  });
}
