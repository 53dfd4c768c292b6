import {
  and,
  count,
  desc,
  eq,
  gte,
  inArray,
  isNull,
  lt,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { Database } from '@/db/database';
import { matchSearchText } from '@/db/search-index';
import { getDueCutoff } from '@/features/spaced-repetition/scheduler';
import { addDays, type CalendarDate } from '@/lib/dates';
import { foldText } from '@/lib/text';
import { cards, type Deck, decks, type Flashcard } from './schema';

const NEW_CARDS_PER_DAY = 20;
const MAX_DUE_CARDS_PER_SESSION = 50;
const FORECAST_DAY_COUNT = 7;
const INSERTION_ORDER = sql`${cards}.rowid`;

export interface DeckSummary extends Deck {
  cardCount: number;
  dueCount: number;
  /** The new cards that today's limit still allows. */
  newCount: number;
}

export interface ForecastDay {
  date: CalendarDate;
  dueCount: number;
}

async function countCards(
  database: Database,
  ...conditions: (SQL | undefined)[]
): Promise<number> {
  const [row] = await database
    .select({ value: count() })
    .from(cards)
    .where(and(...conditions));
  return row.value;
}

async function listNewCards(
  database: Database,
  deckId: string,
  today: CalendarDate,
): Promise<Flashcard[]> {
  const inDeck = eq(cards.deckId, deckId);
  const startedCount = await countCards(
    database,
    inDeck,
    eq(cards.firstReviewDate, today),
  );
  return database
    .select()
    .from(cards)
    .where(and(inDeck, isNull(cards.dueAt)))
    .orderBy(INSERTION_ORDER)
    .limit(Math.max(0, NEW_CARDS_PER_DAY - startedCount));
}

export function listDecks(database: Database): Promise<Deck[]> {
  return database
    .select()
    .from(decks)
    .orderBy(sql`${decks.name} collate nocase`);
}

export async function listDeckSummaries(
  database: Database,
  today: CalendarDate,
): Promise<DeckSummary[]> {
  return Promise.all(
    (await listDecks(database)).map(async deck => {
      const inDeck = eq(cards.deckId, deck.id);
      return {
        ...deck,
        cardCount: await countCards(database, inDeck),
        dueCount: await countCards(
          database,
          inDeck,
          lt(cards.dueAt, getDueCutoff(today)),
        ),
        newCount: (await listNewCards(database, deck.id, today)).length,
      };
    }),
  );
}

/** The first day includes overdue cards. */
export async function listForecast(
  database: Database,
  today: CalendarDate,
): Promise<ForecastDay[]> {
  const inAnyDeck = inArray(
    cards.deckId,
    database.select({ id: decks.id }).from(decks),
  );
  return Promise.all(
    Array.from({ length: FORECAST_DAY_COUNT }, async (_, dayIndex) => {
      const date = addDays(today, dayIndex);
      const startAt = dayIndex === 0 ? 0 : getDueCutoff(addDays(date, -1));
      return {
        date,
        dueCount: await countCards(
          database,
          inAnyDeck,
          gte(cards.dueAt, startAt),
          lt(cards.dueAt, getDueCutoff(date)),
        ),
      };
    }),
  );
}

/** Due cards, most overdue first, then new ones. Both queries read a bounded index range. */
export async function listReviewQueue(
  database: Database,
  deckId: string,
  today: CalendarDate,
): Promise<Flashcard[]> {
  const dueCards = await database
    .select()
    .from(cards)
    .where(and(eq(cards.deckId, deckId), lt(cards.dueAt, getDueCutoff(today))))
    .orderBy(cards.dueAt)
    .limit(MAX_DUE_CARDS_PER_SESSION);
  return [...dueCards, ...(await listNewCards(database, deckId, today))];
}

/** Newest first. A `limit` of -1 returns all. */
export function listCards(
  database: Database,
  { deckId, query = '' }: { deckId?: string; query?: string },
  limit = -1,
  offset = 0,
): Promise<Flashcard[]> {
  return database
    .select()
    .from(cards)
    .where(
      and(
        deckId ? eq(cards.deckId, deckId) : undefined,
        matchSearchText(cards.searchText, query),
      ),
    )
    .orderBy(desc(INSERTION_ORDER))
    .limit(limit)
    .offset(offset);
}

export async function getCard(
  database: Database,
  id: string,
): Promise<Flashcard | null> {
  return (
    (await database.select().from(cards).where(eq(cards.id, id)))[0] ?? null
  );
}

export function buildSearchText({
  front,
  back,
}: Pick<Flashcard, 'front' | 'back'>): string {
  return foldText(`${front} ${back}`);
}

export async function saveCard(
  database: Database,
  card: Flashcard,
): Promise<void> {
  const row = { ...card, searchText: buildSearchText(card) };
  await database
    .insert(cards)
    .values(row)
    .onConflictDoUpdate({ target: cards.id, set: row });
}

export async function deleteCard(
  database: Database,
  id: string,
): Promise<void> {
  await database.delete(cards).where(eq(cards.id, id));
}

export async function saveDeck(
  database: Database,
  { id, name }: Deck,
): Promise<void> {
  await database
    .insert(decks)
    .values({ id, name })
    .onConflictDoUpdate({ target: decks.id, set: { name } });
}

export function deleteDeck(database: Database, id: string): Promise<void> {
  return database.transaction(async transaction => {
    await transaction.delete(cards).where(eq(cards.deckId, id));
    await transaction.delete(decks).where(eq(decks.id, id));
  });
}
