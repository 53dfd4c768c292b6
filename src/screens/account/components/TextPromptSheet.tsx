import React from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { FormTextField } from '@/components/TextField';
import type { TextInputProps } from '@/components/TextInput';
import { describeAccountError } from '../locales';

interface TextPromptSheetProps {
  title: string;
  message: string;
  label: string;
  submitLabel: string;
  initialText?: string;
  inputProps: Pick<
    TextInputProps,
    | 'maxLength'
    | 'autoComplete'
    | 'autoCapitalize'
    | 'autoCorrect'
    | 'keyboardType'
  >;
  isOpen: boolean;
  /** Receives trimmed text. A rejection is shown under the field. */
  onSubmit(text: string): Promise<void>;
  onClose(): void;
}

/** A form of one field. Text that was not submitted is still there when it opens again. */
export function TextPromptSheet({
  message,
  label,
  submitLabel,
  initialText = '',
  inputProps,
  onSubmit,
  ...sheetProps
}: TextPromptSheetProps): React.JSX.Element {
  const { control, handleSubmit, setError, reset, formState } = useForm({
    values: { text: initialText },
  });

  const submitText = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text.trim());
      reset();
      sheetProps.onClose();
    } catch (error) {
      setError('text', { message: describeAccountError(error) });
    }
  });

  return (
    <Sheet {...sheetProps}>
      <Text tone="muted" className="px-1">
        {message}
      </Text>
      <FormTextField
        control={control}
        name="text"
        label={label}
        autoFocus
        onSubmitEditing={() => submitText()}
        {...inputProps}
      />
      <Button
        label={submitLabel}
        isBusy={formState.isSubmitting}
        onPress={submitText}
      />
    </Sheet>
  );
}
