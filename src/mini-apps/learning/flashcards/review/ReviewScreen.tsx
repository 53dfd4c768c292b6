import PartyPopper from 'lucide-react-native/icons/party-popper';
import Undo from 'lucide-react-native/icons/undo-2';
import React, { useState } from 'react';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import {
  getDueCutoff,
  type Grade,
  scheduleReview,
} from '@/features/spaced-repetition/scheduler';
import { useCommonTranslate } from '@/i18n/common';
import { toCalendarDate } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { flashcardApi } from '../api';
import { useTranslate } from '../locales';
import type { FlashcardScreenProps } from '../routes';
import type { Flashcard } from '../schema';
import { FlipCard } from './FlipCard';
import { GradeButtons } from './GradeButtons';

export function ReviewScreen({
  navigation,
  route,
}: FlashcardScreenProps<'Review'>): React.JSX.Element {
  const { deckId, deckName } = route.params;
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { clock, haptics } = useServices();
  const showError = useShowError();
  const [startDate] = useState(() => toCalendarDate(clock.getNow()));
  const {
    data: initialQueue,
    error,
    refetch,
  } = flashcardApi.useListReviewQueueQuery({ deckId, today: startDate });
  const [saveCard, { isLoading: isSaving }] =
    flashcardApi.useSaveFlashcardMutation();
  // The queue after each answer, for Undo.
  const [history, setHistory] = useState<Flashcard[][]>([]);
  const [isFlipped, setIsFlipped] = useState(false);

  if (!initialQueue) {
    return (
      <Screen title={deckName} leading="close">
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <ListSkeleton />
        )}
      </Screen>
    );
  }
  const queue = history.at(-1) ?? initialQueue;
  const [card, ...remainingCards] = queue;

  const commitStep = (
    savedCard: Flashcard,
    nextHistory: Flashcard[][],
  ): Promise<void> =>
    saveCard(savedCard)
      .unwrap()
      .then(() => {
        haptics.playFeedback('selection');
        setHistory(nextHistory);
        setIsFlipped(false);
      }, showError);

  const gradeCard = (grade: Grade): Promise<void> => {
    const now = clock.getNow();
    const today = toCalendarDate(now);
    const memory = scheduleReview(card.memory, grade, now);
    const gradedCard = {
      ...card,
      memory,
      dueAt: memory.due,
      firstReviewDate: card.firstReviewDate ?? today,
    };
    const isDueAgain = memory.due < getDueCutoff(today);
    return commitStep(gradedCard, [
      ...history,
      isDueAgain ? [...remainingCards, gradedCard] : remainingCards,
    ]);
  };
  const undoGrade = (): Promise<void> =>
    commitStep((history.at(-2) ?? initialQueue)[0], history.slice(0, -1));

  const renderFooter = (): React.JSX.Element => {
    if (!card) {
      return <Button label={tCommon('done')} onPress={navigation.goBack} />;
    }
    return isFlipped ? (
      <GradeButtons
        memory={card.memory}
        isDisabled={isSaving}
        onGrade={gradeCard}
      />
    ) : (
      <Button label={t('showAnswer')} onPress={() => setIsFlipped(true)} />
    );
  };

  return (
    <Screen
      title={deckName}
      leading="close"
      actions={
        <IconButton
          icon={Undo}
          label={tCommon('undo')}
          isDisabled={history.length === 0 || isSaving}
          onPress={undoGrade}
        />
      }
      footer={renderFooter()}
    >
      {card ? (
        <>
          <ProgressBar
            percent={(1 - queue.length / initialQueue.length) * 100}
            color={CATEGORY_COLORS.learning}
            label={t('progress')}
          />
          <Text variant="secondary" tone="muted" isNumeric>
            {t('remaining', { count: queue.length })}
          </Text>
          <FlipCard
            card={card}
            isFlipped={isFlipped}
            onFlip={() => setIsFlipped(!isFlipped)}
          />
        </>
      ) : (
        <EmptyState
          icon={PartyPopper}
          color={CATEGORY_COLORS.learning}
          title={t('finished')}
          message={t('reviewed', { count: initialQueue.length })}
        />
      )}
    </Screen>
  );
}
