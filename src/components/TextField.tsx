import React from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { Field } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'defaultValue'> {
  label: string;
  error?: string;
}

export function TextField({
  label,
  error,
  ...props
}: TextFieldProps): React.JSX.Element {
  return (
    <Field label={label} error={error}>
      <TextInput
        aria-label={label}
        className={`rounded-control border bg-card px-3.5 py-3 text-[16px] ${
          props.multiline ? 'min-h-[130px]' : 'min-h-[50px]'
        } ${error ? 'border-danger' : 'border-card'}`}
        {...props}
      />
    </Field>
  );
}

/** A TextField bound to react-hook-form. */
export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  rules,
  ...props
}: TextFieldProps &
  Pick<
    UseControllerProps<Values, Name>,
    'control' | 'name' | 'rules'
  >): React.JSX.Element {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
