import { scheduleReview } from '@/features/spaced-repetition/scheduler';
import { addDays, DAY_MS } from '@/lib/dates';
import {
  profiles,
  projects,
} from '@/mini-apps/creative/portfolio-builder/schema';
import { buildSearchText } from '@/mini-apps/learning/flashcards/repository';
import { cards, decks } from '@/mini-apps/learning/flashcards/schema';
import { listLessons } from '@/mini-apps/learning/language-learner/course';
import { saveQuiz } from '@/mini-apps/learning/language-learner/repository';
import { insertRows, type Seeder } from './seeder';

const CAPITALS = [
  ['Australia', 'Canberra'],
  ['Canada', 'Ottawa'],
  ['Morocco', 'Rabat'],
];
const DUE_DAY_OFFSETS = [-2, 0, 1, 1, 2, 3, 4, 4, 4, 6, 9, 15, 30];

export const seedFlashcards: Seeder = async ({
  database,
  now,
  today,
  size,
}) => {
  const memory = scheduleReview(
    null,
    'easy',
    new Date(now.getTime() - 8 * DAY_MS),
  );
  const rows = [
    ...CAPITALS.map(([country, back]) => ({
      deckId: 'capitals',
      front: `What is the capital of ${country}?`,
      back,
    })),
    ...Array.from({ length: size === 'large' ? 20_000 : 200 }, (_, index) => {
      const due =
        now.getTime() +
        DUE_DAY_OFFSETS[index % DUE_DAY_OFFSETS.length] * DAY_MS;
      const schedule =
        index % 4 === 0
          ? {}
          : {
              memory: { ...memory, due },
              dueAt: due,
              firstReviewDate: addDays(today, -8),
            };
      return {
        deckId: 'squares',
        front: `${index + 2} × ${index + 2}`,
        back: String((index + 2) ** 2),
        ...schedule,
      };
    }),
  ];
  await insertRows(database, decks, [
    { id: 'capitals', name: 'Capitals' },
    { id: 'squares', name: 'Square numbers' },
  ]);
  await insertRows(
    database,
    cards,
    rows.map((row, index) => ({
      ...row,
      id: `sample-card-${index}`,
      searchText: buildSearchText(row),
    })),
  );
};

export const seedLessons: Seeder = async ({ database, now }) => {
  for (const [index, { id, words }] of listLessons('es', 'en')
    .slice(0, 3)
    .entries()) {
    const wordIds = words.map(word => word.id);
    await saveQuiz(
      database,
      {
        course: 'es',
        lessonId: id,
        wordIds,
        missedIds: wordIds.slice(0, index),
      },
      new Date(now.getTime() - (3 - index) * DAY_MS),
    );
  }
};

export const seedPortfolio: Seeder = async ({ database }) => {
  await insertRows(database, profiles, [
    {
      id: 1,
      name: 'Mia Keller',
      headline: 'Brand designer',
      about: 'I draw identities and packaging for small food makers.',
      email: 'mia@sundry.test',
      link: 'mia.invalid',
    },
  ]);
  await insertRows(
    database,
    projects,
    [
      ['Harbor Coffee', 'A name, a logo and bags for a family roastery.'],
      ['Field Notes Festival', 'Posters and signs for three days of talks.'],
    ].map(([title, description], position) => ({
      id: `sample-project-${position}`,
      title,
      description,
      link: '',
      images: [],
      position,
      searchText: title.toLowerCase(),
    })),
  );
};
