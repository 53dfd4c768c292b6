import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Memory } from '@/features/spaced-repetition/scheduler';

export const decks = sqliteTable('flashcard_decks', {
  id: text().primaryKey(),
  name: text().notNull(),
});

export const cards = sqliteTable(
  'flashcards',
  {
    id: text().primaryKey(),
    deckId: text().notNull(),
    front: text().notNull(),
    back: text().notNull(),
    /** Anki's note id, by which a repeated import finds the card. */
    guid: text(),
    /** `memory`, `dueAt` and `firstReviewDate` are null for a new card. */
    memory: text({ mode: 'json' }).$type<Memory>(),
    dueAt: integer(),
    firstReviewDate: text(),
    searchText: text().notNull(),
  },
  table => [
    index('flashcards_deck').on(table.deckId),
    index('flashcards_due').on(table.deckId, table.dueAt),
    index('flashcards_first_review').on(table.deckId, table.firstReviewDate),
  ],
);

export type Deck = typeof decks.$inferSelect;
export type Flashcard = Omit<typeof cards.$inferSelect, 'searchText'>;
