import sampleSize from 'lodash-es/sampleSize';
import shuffle from 'lodash-es/shuffle';
import type { Word } from '../course';
import { gradeAnswer } from './grade-answer';

const PAIR_COUNT = 4;
const DISTRACTOR_COUNT = 3;
const TYPE_CYCLE = ['choice', 'type', 'choice', 'listen'] as const;

export interface Exercise {
  type: 'match' | (typeof TYPE_CYCLE)[number];
  /** One word, except for `match`. */
  words: Word[];
  /** The shuffled answers of a `match` or `choice` exercise. */
  choices: string[];
}

function getShownAnswers(words: Word[]): string[] {
  return words.map(word => word.answers[0]);
}

function buildChoices(word: Word, distractorPool: Word[]): string[] {
  const distractors = getShownAnswers(distractorPool).filter(
    answer => gradeAnswer(answer, word.answers) === 'wrong',
  );
  return shuffle([
    word.answers[0],
    ...sampleSize(distractors, DISTRACTOR_COUNT),
  ]);
}

/** Asks each of `words` once, in random order. */
export function buildExercises(
  words: Word[],
  distractorPool: Word[],
): Exercise[] {
  const singleWords = shuffle(words);
  const pairWords = singleWords.splice(
    0,
    words.length >= 2 * PAIR_COUNT ? PAIR_COUNT : 0,
  );
  const exercises = singleWords.map((word, index): Exercise => {
    const type = TYPE_CYCLE[index % TYPE_CYCLE.length];
    return {
      type,
      words: [word],
      choices: type === 'choice' ? buildChoices(word, distractorPool) : [],
    };
  });
  return pairWords.length > 0
    ? [
        {
          type: 'match',
          words: pairWords,
          choices: shuffle(getShownAnswers(pairWords)),
        },
        ...exercises,
      ]
    : exercises;
}

/** Missed words return at the end: in the same exercise, or typed when they were missed in a match. */
export function advanceQueue(
  [exercise, ...remaining]: Exercise[],
  missedWords: Word[],
): Exercise[] {
  return [
    ...remaining,
    ...missedWords.map(
      (word): Exercise =>
        exercise.type === 'match'
          ? { type: 'type', words: [word], choices: [] }
          : { ...exercise, choices: shuffle(exercise.choices) },
    ),
  ];
}
