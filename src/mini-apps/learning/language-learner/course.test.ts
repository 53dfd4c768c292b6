import { LANGUAGES } from '@/i18n/instance';
import { COURSES, listLessons } from './course';
import { buildExercises } from './quiz/exercises';
import { gradeAnswer, normalizeAnswer } from './quiz/grade-answer';

describe.each(
  COURSES.flatMap(course => LANGUAGES.map(language => [course, language])),
)('the %s course in %s', (course, language) => {
  const lessons = listLessons(course, language);
  const words = lessons.flatMap(lesson => lesson.words);

  it('has at least 12 lessons of 12 items', () => {
    expect(
      Math.min(lessons.length, ...lessons.map(lesson => lesson.words.length)),
    ).toBeGreaterThanOrEqual(12);
  });

  it('has a prompt and answers for every item', () => {
    expect(
      words.filter(
        ({ prompt, answers }) =>
          !prompt || answers.length === 0 || !answers.every(normalizeAnswer),
      ),
    ).toEqual([]);
  });

  it.each([
    ['id', word => word.id],
    ['prompt', word => word.prompt],
    ['shown answer', word => normalizeAnswer(word.answers[0])],
  ])('repeats no %s', (_name, getValue) => {
    expect(new Set(words.map(getValue)).size).toBe(words.length);
  });

  it('offers four distinct choices, of which one is valid', () => {
    const exercises = lessons
      .flatMap(lesson => buildExercises(lesson.words, lesson.words))
      .filter(({ type }) => type === 'choice');
    for (const {
      choices,
      words: [word],
    } of exercises) {
      expect(new Set(choices).size).toBe(4);
      expect(
        choices.filter(choice => gradeAnswer(choice, word.answers) !== 'wrong'),
      ).toHaveLength(1);
    }
  });

  it('asks each word of a lesson once', () => {
    for (const lesson of lessons) {
      const askedIds = buildExercises(lesson.words, lesson.words).flatMap(
        exercise => exercise.words.map(({ id }) => id),
      );
      expect(askedIds.sort()).toEqual(lesson.words.map(({ id }) => id).sort());
    }
  });
});
