import React from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { FormTextField } from '@/components/TextField';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { MAX_NAME_LENGTH } from '../item-text';
import { useTranslate } from '../locales';
import type { ItemEntry } from '../schema';

interface NameSheetProps {
  title: string;
  name: string;
  /** Adds a quantity field. */
  quantity?: string;
  onSave(values: ItemEntry): Promise<unknown>;
  onClose(): void;
}

/** Edits a list or an item. Open while it is mounted. */
export function NameSheet({
  title,
  name,
  quantity,
  onSave,
  onClose,
}: NameSheetProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name, quantity: quantity ?? '' },
  });
  const submitForm = handleSubmit(values =>
    onSave({ name: values.name.trim(), quantity: values.quantity.trim() }).then(
      onClose,
      error => setError('name', { message: describeError(error) }),
    ),
  );
  return (
    <Sheet title={title} isOpen onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        rules={{ validate: value => value.trim() !== '' || t('nameRequired') }}
        label={t('name')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={name === ''}
        onSubmitEditing={submitForm}
      />
      {quantity !== undefined && (
        <FormTextField
          control={control}
          name="quantity"
          label={t('quantity')}
          placeholder={t('quantityPlaceholder')}
          maxLength={30}
          onSubmitEditing={submitForm}
        />
      )}
      <Button
        label={tCommon('save')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
