import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { NoteContent } from './schema';

export type NotesRoutes = {
  NoteList: undefined;
  /** `draft` prefills a note that is not stored yet. */
  NoteEditor: { id: string; draft?: NoteContent };
  NoteHistory: { id: string };
  NoteTrash: undefined;
};

export type NotesScreenProps<Name extends keyof NotesRoutes> =
  NativeStackScreenProps<NotesRoutes, Name>;
