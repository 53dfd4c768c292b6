import {
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import type { Memory } from '@/features/spaced-repetition/scheduler';

export const quizResults = sqliteTable('language_quiz_results', {
  id: integer().primaryKey(),
  course: text().notNull(),
  /** Null for a review. */
  lessonId: text(),
  date: text().notNull(),
  scorePercent: integer().notNull(),
});

export const learnedWords = sqliteTable(
  'language_words',
  {
    course: text().notNull(),
    wordId: text().notNull(),
    memory: text({ mode: 'json' }).$type<Memory>().notNull(),
  },
  table => [primaryKey({ columns: [table.course, table.wordId] })],
);
