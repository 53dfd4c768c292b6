import Volume from 'lucide-react-native/icons/volume-2';
import React, { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ListenButton } from '@/features/speech/ListenButton';
import { findVoice, useListVoicesQuery } from '@/features/speech/speech-api';
import { useSpeech } from '@/features/speech/use-speech';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import type { Course, Word } from '../course';
import { useTranslate } from '../locales';
import { AnswerInput } from './AnswerInput';
import { AnswerTile, type TileState } from './AnswerTile';
import type { Exercise } from './exercises';
import { type AnswerGrade, gradeAnswer } from './grade-answer';
import { MatchPairs } from './MatchPairs';

const FEEDBACK_TONES = {
  correct: 'success',
  accentWarning: 'warning',
  wrong: 'danger',
} as const;

interface ExerciseViewProps {
  title: string;
  course: Course;
  exercise: Exercise;
  progressPercent: number;
  onContinue(missedWords: Word[]): void;
}

export function ExerciseView({
  title,
  course,
  exercise,
  progressPercent,
  onContinue,
}: ExerciseViewProps): React.JSX.Element {
  const t = useTranslate();
  const { haptics } = useServices();
  const { speakPassages } = useSpeech();
  const voice = findVoice(useListVoicesQuery().data ?? [], course);
  const [answer, setAnswer] = useState('');
  const [isMuted, setIsMuted] = useState(false);
  const [result, setResult] = useState<{
    grade: AnswerGrade;
    missedWords: Word[];
  }>();
  const [word] = exercise.words;
  const [solution] = word.answers;
  const type =
    exercise.type === 'listen' && (!voice || isMuted) ? 'type' : exercise.type;

  const checkAnswer = (): void => {
    if (answer.trim() === '') {
      return;
    }
    const grade = gradeAnswer(answer, word.answers);
    haptics.playFeedback(grade === 'wrong' ? 'error' : 'success');
    setResult({ grade, missedWords: grade === 'wrong' ? [word] : [] });
  };
  const getChoiceState = (choice: string): TileState => {
    if (result && choice === solution) {
      return 'correct';
    }
    if (choice !== answer) {
      return 'idle';
    }
    return result ? 'wrong' : 'selected';
  };

  const footer = result ? (
    <>
      {type !== 'match' && (
        <Card role="alert" className="flex-row items-center">
          <View className="flex-1">
            <Text variant="header" tone={FEEDBACK_TONES[result.grade]}>
              {t(`feedback.${result.grade}`)}
            </Text>
            <Text>{`${solution} – ${word.prompt}`}</Text>
          </View>
          <ListenButton text={solution} language={course} />
        </Card>
      )}
      <Button
        label={t('continue')}
        onPress={() => onContinue(result.missedWords)}
      />
    </>
  ) : (
    <Button
      label={t(type === 'match' ? 'continue' : 'check')}
      isDisabled={answer.trim() === ''}
      onPress={checkAnswer}
    />
  );

  return (
    <Screen title={title} leading="close" footer={footer}>
      <ProgressBar
        percent={progressPercent}
        color={CATEGORY_COLORS.learning}
        label={t('progress')}
      />
      <Text role="heading" variant="subtitle" className="mt-2">
        {t(`instructions.${type}`)}
      </Text>
      {type === 'match' && (
        <MatchPairs
          exercise={exercise}
          onComplete={missedWords =>
            setResult({ grade: 'correct', missedWords })
          }
        />
      )}
      {type === 'listen' && voice && (
        <Card className="gap-1 pb-1">
          <Button
            icon={Volume}
            label={t('play')}
            onPress={() =>
              speakPassages([solution], {
                voiceId: voice.id,
                rate: 0.9,
                pitch: 1,
              })
            }
          />
          <Button
            variant="plain"
            label={t('cannotListen')}
            onPress={() => setIsMuted(true)}
          />
        </Card>
      )}
      {(type === 'choice' || type === 'type') && (
        <Card className="py-8">
          <Text testID="prompt" variant="title" className="text-center">
            {word.prompt}
          </Text>
        </Card>
      )}
      {type === 'choice' && (
        <View
          role="radiogroup"
          aria-label={t('translations')}
          className="gap-2"
        >
          {exercise.choices.map(choice => (
            <AnswerTile
              key={choice}
              label={choice}
              state={getChoiceState(choice)}
              isDisabled={!!result && choice !== solution}
              onPress={() => !result && setAnswer(choice)}
            />
          ))}
        </View>
      )}
      {(type === 'type' || type === 'listen') && (
        <AnswerInput
          course={course}
          value={answer}
          isDisabled={!!result}
          onChange={setAnswer}
          onSubmit={checkAnswer}
        />
      )}
    </Screen>
  );
}
