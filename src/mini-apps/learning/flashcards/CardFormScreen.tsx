import React from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '@/components/TextField';
import { useServices } from '@/services/services-context';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { flashcardApi } from './api';
import { MAX_SIDE_LENGTH } from './limits';
import { useTranslate } from './locales';
import type { FlashcardScreenProps } from './routes';
import { useDeleteCard } from './use-delete-card';

const NEW_CARD = {
  guid: null,
  memory: null,
  dueAt: null,
  firstReviewDate: null,
};

export function CardFormScreen({
  route,
}: FlashcardScreenProps<'CardForm'>): React.JSX.Element {
  const { deckId, card } = route.params;
  const t = useTranslate();
  const { cryptography } = useServices();
  const deleteCard = useDeleteCard();
  const [saveCard] = flashcardApi.useSaveFlashcardMutation();
  const form = useForm({
    defaultValues: { front: card?.front ?? '', back: card?.back ?? '' },
  });
  return (
    <FormScreen
      title={t(card ? 'editCard' : 'newCard')}
      form={form}
      onSave={({ front, back }) =>
        saveCard({
          ...(card ?? { ...NEW_CARD, id: cryptography.generateUuid(), deckId }),
          front: front.trim(),
          back: back.trim(),
        }).unwrap()
      }
      onDelete={card && (() => deleteCard(card))}
    >
      {(['front', 'back'] as const).map(side => (
        <FormTextField
          key={side}
          control={form.control}
          name={side}
          label={t(side)}
          multiline
          maxLength={MAX_SIDE_LENGTH}
          autoFocus={!card && side === 'front'}
          rules={{ validate: text => text.trim() !== '' || t('sideRequired') }}
        />
      ))}
    </FormScreen>
  );
}
