import React from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '@/components/TextField';
import { useServices } from '@/services/services-context';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { flashcardApi } from './api';
import { useTranslate } from './locales';
import type { FlashcardScreenProps } from './routes';

export function DeckFormScreen({
  route,
}: FlashcardScreenProps<'DeckForm'>): React.JSX.Element {
  const { deck } = route.params;
  const t = useTranslate();
  const { cryptography } = useServices();
  const [saveDeck] = flashcardApi.useSaveDeckMutation();
  const form = useForm({ defaultValues: { name: deck?.name ?? '' } });
  return (
    <FormScreen
      title={t(deck ? 'renameDeck' : 'newDeck')}
      form={form}
      onSave={({ name }) =>
        saveDeck({
          id: deck?.id ?? cryptography.generateUuid(),
          name: name.trim(),
        }).unwrap()
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        maxLength={100}
        autoFocus
        rules={{ validate: name => name.trim() !== '' || t('nameRequired') }}
      />
    </FormScreen>
  );
}
