import React, { useState } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useServices } from '@/services/services-context';
import type { Word } from '../course';
import { useTranslate } from '../locales';
import { AnswerTile, type TileState } from './AnswerTile';
import type { Exercise } from './exercises';

interface Selection {
  word?: Word;
  choice?: string;
}

interface MatchPairsProps {
  exercise: Exercise;
  onComplete(missedWords: Word[]): void;
}

export function MatchPairs({
  exercise: { words, choices },
  onComplete,
}: MatchPairsProps): React.JSX.Element {
  const t = useTranslate();
  const { haptics } = useServices();
  const [selection, setSelection] = useState<Selection>({});
  const [matchedWords, setMatchedWords] = useState<Word[]>([]);
  const [missedWords, setMissedWords] = useState<Word[]>([]);
  // A matching pair is cleared at once, so a complete selection is a mismatch.
  const isMismatch = !!selection.word && !!selection.choice;

  const selectTile = (change: Selection): void => {
    const { word, choice } = isMismatch ? change : { ...selection, ...change };
    setSelection({ word, choice });
    if (!word || !choice) {
      return;
    }
    if (word.answers[0] !== choice) {
      haptics.playFeedback('error');
      setMissedWords([...new Set([...missedWords, word])]);
      return;
    }
    haptics.playFeedback('selection');
    setSelection({});
    setMatchedWords([...matchedWords, word]);
    if (matchedWords.length + 1 === words.length) {
      onComplete(missedWords);
    }
  };

  const renderTile = (
    label: string,
    isMatched: boolean,
    isSelected: boolean,
    change: Selection,
  ): React.JSX.Element => {
    const selectedState: TileState = isMismatch ? 'wrong' : 'selected';
    const openState = isSelected ? selectedState : 'idle';
    return (
      <AnswerTile
        key={label}
        label={label}
        state={isMatched ? 'correct' : openState}
        isDisabled={isMatched}
        onPress={() => selectTile(change)}
      />
    );
  };

  return (
    <>
      <View className="flex-row gap-3">
        <View
          role="radiogroup"
          aria-label={t('words')}
          className="flex-1 gap-3"
        >
          {words.map(word =>
            renderTile(
              word.prompt,
              matchedWords.includes(word),
              selection.word === word,
              { word },
            ),
          )}
        </View>
        <View
          role="radiogroup"
          aria-label={t('translations')}
          className="flex-1 gap-3"
        >
          {choices.map(choice =>
            renderTile(
              choice,
              matchedWords.some(word => word.answers[0] === choice),
              selection.choice === choice,
              { choice },
            ),
          )}
        </View>
      </View>
      {isMismatch && (
        <Text role="alert" tone="danger" className="text-center">
          {t('mismatch')}
        </Text>
      )}
    </>
  );
}
