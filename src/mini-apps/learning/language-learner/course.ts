import type { Language, LocalizedText } from '@/i18n/instance';
import lessons from '../../../../assets/lessons/lessons.json';

export const COURSES = ['es', 'fr', 'de'] as const;
export type Course = (typeof COURSES)[number];

export const ACCENT_KEYS: Record<Course, string[]> = {
  es: [...'áéíóúñ'],
  fr: [...'éèêàîôùçœ'],
  de: [...'äöüß'],
};

export interface Word {
  id: string;
  prompt: string;
  /** Every valid answer; the first is shown and spoken. */
  answers: string[];
}

export interface Lesson {
  id: string;
  title: LocalizedText;
  words: Word[];
}

/** Prompts are in the app's language, or in English when that is the language being learned. */
export function listLessons(course: Course, appLanguage: Language): Lesson[] {
  const promptLanguage = appLanguage === course ? 'en' : appLanguage;
  return lessons.map(({ id, title, items }) => ({
    id,
    title,
    words: items.map(item => ({
      id: item.id,
      prompt: item[promptLanguage][0],
      answers: item[course],
    })),
  }));
}
