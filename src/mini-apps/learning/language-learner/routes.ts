import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Course, Word } from './course';

/** A review has no `lessonId`. */
type QuizParameters = {
  course: Course;
  title: string;
  lessonId?: string;
  words: Word[];
};

export type LanguageRoutes = {
  Course: undefined;
  Lesson: QuizParameters;
  Quiz: QuizParameters;
};

export type LanguageScreenProps<Name extends keyof LanguageRoutes> =
  NativeStackScreenProps<LanguageRoutes, Name>;
