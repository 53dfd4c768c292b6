import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import React, { useState } from 'react';
import { MenuButton } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import {
  EmptyState,
  ErrorState,
  NoMatchesState,
} from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { ListSkeleton } from '@/components/Skeleton';
import { StatTiles } from '@/components/StatTiles';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { useShowError } from '@/components/Toast';
import { formatRelativeDate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { useToday } from '@/services/use-today';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { flashcardApi } from './api';
import { useTranslate } from './locales';
import type { FlashcardScreenProps } from './routes';
import type { Flashcard } from './schema';
import { useDeleteCard } from './use-delete-card';

export function DeckScreen({
  navigation,
  route,
}: FlashcardScreenProps<'Deck'>): React.JSX.Element {
  const { deckId } = route.params;
  const t = useTranslate();
  const { formatNumber } = useFormatters();
  const today = useToday();
  const showError = useShowError();
  const deleteCard = useDeleteCard();
  const [query, setQuery] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: decks, error, refetch } = flashcardApi.useListDecksQuery(today);
  const cards = flashcardApi.useListFlashcardsInfiniteQuery({ deckId, query });
  const [deleteDeck] = flashcardApi.useDeleteDeckMutation();
  const deck = decks?.find(({ id }) => id === deckId);
  const openForm = (card?: Flashcard): void =>
    navigation.navigate('CardForm', { deckId, card });

  if (error) {
    return (
      <Screen>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  if (!deck) {
    return <Screen>{decks ? <NoMatchesState /> : <ListSkeleton />}</Screen>;
  }
  const isDone = deck.dueCount + deck.newCount === 0;

  return (
    <Screen
      title={deck.name}
      isScrollable={deck.cardCount === 0}
      actions={
        <>
          <IconButton
            icon={Plus}
            label={t('newCard')}
            onPress={() => openForm()}
          />
          <MenuButton
            title={deck.name}
            actions={[
              {
                label: t('renameDeck'),
                icon: Pencil,
                onPress: () => navigation.navigate('DeckForm', { deck }),
              },
              {
                label: t('deleteDeck'),
                icon: Trash,
                isDestructive: true,
                onPress: () => setIsConfirming(true),
              },
            ]}
          />
        </>
      }
      footer={
        deck.cardCount > 0 && (
          <Button
            label={t(isDone ? 'doneForToday' : 'study')}
            isDisabled={isDone}
            onPress={() =>
              navigation.navigate('Review', { deckId, deckName: deck.name })
            }
          />
        )
      }
    >
      {deck.cardCount === 0 ? (
        <EmptyState
          icon={Layers}
          color={CATEGORY_COLORS.learning}
          title={t('noCards')}
          message={t('noCardsMessage')}
        >
          <Button icon={Plus} label={t('addCard')} onPress={() => openForm()} />
        </EmptyState>
      ) : (
        <TrackerList
          query={cards}
          header={
            <>
              <StatTiles
                stats={[
                  { value: formatNumber(deck.dueCount), label: t('due') },
                  { value: formatNumber(deck.newCount), label: t('new') },
                  { value: formatNumber(deck.cardCount), label: t('total') },
                ]}
              />
              <SearchField
                label={t('searchCards')}
                value={query}
                onChange={setQuery}
              />
            </>
          }
          getSection={() => ({ title: t('total') })}
          renderRow={card => (
            <SwipeToDeleteRow
              title={card.front}
              subtitle={card.back}
              trailing={
                card.dueAt === null
                  ? t('new')
                  : formatRelativeDate(
                      toCalendarDate(new Date(card.dueAt)),
                      today,
                    )
              }
              onPress={() => openForm(card)}
              onDelete={() => deleteCard(card)}
            />
          )}
          emptyState={<NoMatchesState />}
        />
      )}
      <ConfirmSheet
        title={t('deleteDeckTitle', { name: deck.name })}
        message={t('deleteDeckMessage')}
        confirmLabel={t('deleteDeck')}
        isOpen={isConfirming}
        onConfirm={() =>
          deleteDeck(deckId).unwrap().then(navigation.goBack, showError)
        }
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
