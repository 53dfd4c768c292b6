import React from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormTextField } from '@/components/TextField';
import { toWebUrl } from './links';
import { useTranslate } from './locales';

interface LinkFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function LinkField<Values extends FieldValues>({
  control,
  name,
}: LinkFieldProps<Values>): React.JSX.Element {
  const t = useTranslate();
  return (
    <FormTextField
      control={control}
      name={name}
      label={t('link')}
      placeholder="example.com"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={300}
      rules={{
        validate: link =>
          link.trim() === '' || toWebUrl(link) !== null || t('linkInvalid'),
      }}
    />
  );
}
