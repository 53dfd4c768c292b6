import React, { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { FormTextField } from '@/components/TextField';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { foldText } from '@/lib/text';
import { useServices } from '@/services/services-context';
import { expenseApi } from '../api';
import { OWN_CATEGORY_ICONS, type OwnCategoryIcon } from '../categories';
import { useLedger } from '../ledger-context';
import { useTranslate } from '../locales';
import type { OwnCategory } from '../schema';
import { CategoryGrid } from './CategoryGrid';

interface CategorySheetProps {
  /** A new one when omitted. */
  category?: OwnCategory;
  onSaved?(id: string): void;
  onClose(): void;
}

/** Open while it is mounted. */
export function CategorySheet({
  category,
  onSaved,
  onClose,
}: CategorySheetProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { cryptography } = useServices();
  const { categories } = useLedger();
  const [saveCategory] = expenseApi.useSaveExpenseCategoryMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name: category?.name ?? '' },
  });
  const [icon, setIcon] = useState(category?.icon ?? 'tag');
  const iconChoices = Object.entries(OWN_CATEGORY_ICONS).map(([id, style]) => ({
    id,
    name: t(`icons.${id as OwnCategoryIcon}`),
    ...style,
  }));

  const validateName = (name: string): string | true => {
    const isTaken = categories.some(
      other =>
        other.id !== category?.id &&
        foldText(other.name) === foldText(name.trim()),
    );
    return name.trim() === '' ? t('nameRequired') : !isTaken || t('nameTaken');
  };

  const submitForm = handleSubmit(async ({ name }) => {
    const id = category?.id ?? cryptography.generateUuid();
    const { error } = await saveCategory({ id, name: name.trim(), icon });
    if (error) {
      setError('name', { message: describeError(error) });
    } else {
      onSaved?.(id);
      onClose();
    }
  });

  return (
    <Sheet
      title={t(category ? 'editCategory' : 'newCategory')}
      isOpen
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        rules={{ validate: validateName }}
        label={t('name')}
        maxLength={30}
      />
      <CategoryGrid
        categories={iconChoices}
        selectedId={icon}
        onSelect={setIcon}
      />
      <Button
        label={tCommon('done')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
