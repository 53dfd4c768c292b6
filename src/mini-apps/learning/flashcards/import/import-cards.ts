import { eq, sql } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { forEachBatch, type TaskControl } from '@/lib/batches';
import { buildSearchText, listDecks, saveDeck } from '../repository';
import { cards, decks } from '../schema';
import { getMatchKey, type ImportedCard } from './parse-card-file';

export interface ImportResult {
  addedCount: number;
  updatedCount: number;
}

/** One transaction. A card that exists gets the new text and keeps its deck and schedule. */
export function importCards(
  database: Database,
  importedCards: ImportedCard[],
  generateId: () => string,
  control: TaskControl = {},
): Promise<ImportResult> {
  return database.transaction(async transaction => {
    const deckIdsByName = new Map(
      (await listDecks(transaction)).map(deck => [deck.name, deck.id]),
    );
    const existingCards = await transaction
      .select({
        id: cards.id,
        guid: cards.guid,
        front: cards.front,
        deckId: cards.deckId,
        deckName: decks.name,
      })
      .from(cards)
      .innerJoin(decks, eq(decks.id, cards.deckId));
    const existingByKey = new Map(
      existingCards.flatMap(
        card =>
          [
            [getMatchKey(card), card],
            [getMatchKey({ ...card, guid: null }), card],
          ] as const,
      ),
    );

    const ensureDeck = async (name: string): Promise<string> => {
      if (!deckIdsByName.has(name)) {
        const id = generateId();
        await saveDeck(transaction, { id, name });
        deckIdsByName.set(name, id);
      }
      return deckIdsByName.get(name)!;
    };

    let updatedCount = 0;
    await forEachBatch(importedCards, control, async batch => {
      const rows = [];
      for (const card of batch) {
        const existing = existingByKey.get(getMatchKey(card));
        updatedCount += existing ? 1 : 0;
        rows.push({
          id: existing?.id ?? generateId(),
          deckId: existing?.deckId ?? (await ensureDeck(card.deckName)),
          front: card.front,
          back: card.back,
          guid: card.guid,
          searchText: buildSearchText(card),
        });
      }
      await transaction
        .insert(cards)
        .values(rows)
        .onConflictDoUpdate({
          target: cards.id,
          set: {
            front: sql`excluded.front`,
            back: sql`excluded.back`,
            searchText: sql`excluded.search_text`,
          },
        });
    });
    return { addedCount: importedCards.length - updatedCount, updatedCount };
  });
}
