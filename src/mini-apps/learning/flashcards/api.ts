import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import type { CalendarDate } from '@/lib/dates';
import { baseApi } from '@/store/base-api';
import * as repository from './repository';
import type { Deck, Flashcard } from './schema';

export const TAGS = ['Flashcard'] as const;

export const flashcardApi = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listDecks: build.query<repository.DeckSummary[], CalendarDate>({
        query:
          today =>
          ({ database }) =>
            repository.listDeckSummaries(database, today),
        providesTags: TAGS,
      }),
      listFlashcardForecast: build.query<
        repository.ForecastDay[],
        CalendarDate
      >({
        query:
          today =>
          ({ database }) =>
            repository.listForecast(database, today),
        providesTags: TAGS,
      }),
      listFlashcards: build.infiniteQuery<
        Flashcard[],
        { deckId: string; query: string },
        number
      >({
        infiniteQueryOptions: OFFSET_PAGING,
        query:
          ({ queryArg, pageParam }) =>
          ({ database }) =>
            repository.listCards(database, queryArg, PAGE_SIZE, pageParam),
        providesTags: TAGS,
      }),
      getFlashcard: build.query<Flashcard | null, string>({
        query:
          id =>
          ({ database }) =>
            repository.getCard(database, id),
      }),
      /** A snapshot for one session, so it has no tags and is not cached. */
      listReviewQueue: build.query<
        Flashcard[],
        { deckId: string; today: CalendarDate }
      >({
        query:
          ({ deckId, today }) =>
          ({ database }) =>
            repository.listReviewQueue(database, deckId, today),
        keepUnusedDataFor: 0,
      }),
      saveFlashcard: build.mutation<null, Flashcard>({
        query:
          card =>
          ({ database }) =>
            repository.saveCard(database, card),
        invalidatesTags: TAGS,
      }),
      deleteFlashcard: build.mutation<null, Flashcard>({
        query:
          ({ id }) =>
          ({ database }) =>
            repository.deleteCard(database, id),
        invalidatesTags: TAGS,
      }),
      saveDeck: build.mutation<null, Deck>({
        query:
          deck =>
          ({ database }) =>
            repository.saveDeck(database, deck),
        invalidatesTags: TAGS,
      }),
      deleteDeck: build.mutation<null, string>({
        query:
          id =>
          ({ database }) =>
            repository.deleteDeck(database, id),
        invalidatesTags: TAGS,
      }),
    }),
  });
