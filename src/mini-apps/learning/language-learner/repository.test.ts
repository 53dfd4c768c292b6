import { addDays } from '@/lib/dates';
import { createTestContext } from '../../../../dev/testing/create-test-services';
import { getCourseProgress, saveQuiz } from './repository';

const OUTCOME = {
  course: 'es',
  lessonId: 'numbers',
  wordIds: ['one', 'two'],
  missedIds: [],
};

it('keeps the best score of a lesson', async () => {
  const { database, now, today } = await createTestContext();
  await saveQuiz(database, OUTCOME, now);
  await saveQuiz(database, { ...OUTCOME, missedIds: ['one'] }, now);
  expect((await getCourseProgress(database, 'es', today)).bestScores).toEqual({
    numbers: 100,
  });
});

it('leaves only the missed word due after a review', async () => {
  const { database, now, today } = await createTestContext();
  await saveQuiz(database, OUTCOME, now);
  await saveQuiz(
    database,
    { ...OUTCOME, lessonId: undefined, missedIds: ['two'] },
    now,
  );
  expect((await getCourseProgress(database, 'es', today)).dueWordIds).toEqual([
    'two',
  ]);
});

it.each([
  [1, 1],
  [2, 0],
])(
  '%i days after a quiz the streak is %i',
  async (dayCount, expectedStreak) => {
    const { database, now, today } = await createTestContext();
    await saveQuiz(database, OUTCOME, now);
    expect(
      (await getCourseProgress(database, 'fr', addDays(today, dayCount)))
        .streak,
    ).toBe(expectedStreak);
  },
);
