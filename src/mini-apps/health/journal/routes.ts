import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { JournalEntry } from './schema';

export type JournalRoutes = {
  JournalList: undefined;
  JournalEntry: { entry: JournalEntry };
};

export type JournalScreenProps<Name extends keyof JournalRoutes> =
  NativeStackScreenProps<JournalRoutes, Name>;
