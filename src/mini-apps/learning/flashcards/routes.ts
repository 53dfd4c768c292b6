import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Deck, Flashcard } from './schema';

export type FlashcardRoutes = {
  DeckList: undefined;
  Deck: { deckId: string };
  DeckForm: { deck?: Deck };
  CardForm: { deckId: string; card?: Flashcard };
  Review: { deckId: string; deckName: string };
  CardImport: undefined;
};

export type FlashcardScreenProps<Name extends keyof FlashcardRoutes> =
  NativeStackScreenProps<FlashcardRoutes, Name>;
