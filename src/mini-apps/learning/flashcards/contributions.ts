import type {
  ExportSource,
  SearchSource,
  TodaySource,
} from '@/features/catalog/contributions';
import { translate } from './locales';
import { listCards, listDecks, listDeckSummaries } from './repository';

export const searchCards: SearchSource = async ({ database }, query, limit) =>
  (await listCards(database, { query }, limit)).map(card => ({
    recordId: card.id,
    title: card.front,
    detail: card.back,
  }));

export const todaySource: TodaySource = {
  listEntries: async ({ database, today }) =>
    (await listDeckSummaries(database, today))
      .filter(deck => deck.dueCount > 0)
      .map(deck => ({
        id: deck.id,
        recordId: deck.id,
        section: 'due',
        title: deck.name,
        subtitle: translate('dueCards', { count: deck.dueCount }),
      })),
};

export const exportSource: ExportSource = {
  hasRecords: async ({ database }) =>
    (await listCards(database, {}, 1)).length > 0,
  async listTables({ database }) {
    const deckNames = new Map(
      (await listDecks(database)).map(deck => [deck.id, deck.name]),
    );
    const rows = (await listCards(database, {}))
      .reverse()
      .map(card => [card.front, card.back, deckNames.get(card.deckId) ?? '']);
    return [{ name: 'flashcards', rows: [['Front', 'Back', 'Deck'], ...rows] }];
  },
};
