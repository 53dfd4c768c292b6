import React from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { ListRow } from './ListRow';
import { TextInput } from './TextInput';

interface NumberRowProps<Values extends FieldValues> {
  control: UseControllerProps<Values>['control'];
  name: FieldPathByValue<Values, string>;
  title: string;
  /** The input's accessible name, when it differs from `title`. */
  label?: string;
  hint?: string;
  placeholder?: string;
  leading?: React.ReactNode;
  /** Returns true or the error message. */
  validate?(text: string): string | true;
}

/** A row of a RowGroup with a decimal input, bound to react-hook-form. Its value is the typed text. */
export function NumberRow<Values extends FieldValues>({
  control,
  name,
  title,
  label = title,
  hint,
  placeholder,
  leading,
  validate,
}: NumberRowProps<Values>): React.JSX.Element {
  const {
    field,
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { validate: text => validate?.(text) },
  });
  return (
    <ListRow
      leading={leading}
      title={title}
      subtitle={error?.message ?? hint}
      subtitleTone={error ? 'danger' : 'muted'}
      trailing={
        <TextInput
          ref={field.ref}
          aria-label={label}
          placeholder={placeholder}
          value={field.value}
          onChangeText={field.onChange}
          inputMode="decimal"
          maxLength={24}
          className="min-h-[44px] w-[128px] rounded-xl bg-background px-3 text-right text-[16px]"
        />
      }
    />
  );
}
