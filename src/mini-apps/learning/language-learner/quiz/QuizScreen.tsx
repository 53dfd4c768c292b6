import { usePreventRemove } from '@react-navigation/native';
import React, { useEffect, useState } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useLanguage } from '@/i18n/translations';
import { languageApi } from '../api';
import { listLessons, type Word } from '../course';
import { useTranslate } from '../locales';
import type { LanguageScreenProps } from '../routes';
import { advanceQueue, buildExercises } from './exercises';
import { ExerciseView } from './ExerciseView';
import { ScoreView } from './ScoreView';

export function QuizScreen({
  navigation,
  route,
}: LanguageScreenProps<'Quiz'>): React.JSX.Element {
  const { course, title, lessonId, words } = route.params;
  const t = useTranslate();
  const language = useLanguage();
  const [saveQuiz, { error }] = languageApi.useSaveQuizMutation();
  const [queue, setQueue] = useState(() =>
    buildExercises(
      words,
      lessonId
        ? words
        : listLessons(course, language).flatMap(lesson => lesson.words),
    ),
  );
  const [stepCount, setStepCount] = useState(0);
  const [missedIds, setMissedIds] = useState<string[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(stepCount > 0 && queue.length > 0 && !isLeaving, () =>
    setIsConfirming(true),
  );
  useEffect(() => {
    if (isLeaving) {
      navigation.goBack();
    }
  }, [isLeaving, navigation]);

  // The last exercise is always answered correctly, so `missedIds` is final by then.
  const saveResult = (): unknown =>
    saveQuiz({
      course,
      lessonId,
      wordIds: words.map(({ id }) => id),
      missedIds,
    });

  const continueQuiz = (missedWords: Word[]): void => {
    const nextQueue = advanceQueue(queue, missedWords);
    setMissedIds([
      ...new Set([...missedIds, ...missedWords.map(({ id }) => id)]),
    ]);
    setQueue(nextQueue);
    setStepCount(stepCount + 1);
    if (nextQueue.length === 0) {
      saveResult();
    }
  };

  if (queue.length === 0) {
    return (
      <ScoreView
        title={title}
        course={course}
        words={words}
        missedIds={missedIds}
        saveError={error}
        onRetry={saveResult}
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <>
      <ExerciseView
        key={stepCount}
        title={title}
        course={course}
        exercise={queue[0]}
        progressPercent={(stepCount / (stepCount + queue.length)) * 100}
        onContinue={continueQuiz}
      />
      <ConfirmSheet
        title={t('leaveTitle')}
        message={t('leaveMessage')}
        confirmLabel={t('leave')}
        isOpen={isConfirming}
        onConfirm={() => setIsLeaving(true)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
