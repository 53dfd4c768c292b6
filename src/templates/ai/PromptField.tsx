import React from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { FormTextField } from '@/components/TextField';
import { useFormatters } from '@/i18n/translations';
import { useTranslate } from './locales';

interface PromptFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  placeholder?: string;
  /** The server's limit. Longer text is refused with a message, never cut. */
  maxLength: number;
  isOptional?: boolean;
  multiline?: boolean;
}

export function PromptField<Values extends FieldValues>({
  maxLength,
  isOptional = false,
  label,
  ...props
}: PromptFieldProps<Values>): React.JSX.Element {
  const t = useTranslate();
  const { formatNumber } = useFormatters();
  const rules = {
    validate: (text: string) =>
      isOptional || text.trim() !== '' || t('required'),
    maxLength: {
      value: maxLength,
      message: t('tooLong', { limit: formatNumber(maxLength) }),
    },
  };
  return (
    <FormTextField
      {...props}
      label={isOptional ? t('optional', { label }) : label}
      rules={rules}
    />
  );
}
