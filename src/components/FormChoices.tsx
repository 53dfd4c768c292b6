/** Choice inputs bound to react-hook-form. */
import React from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  type PathValue,
  useController,
} from 'react-hook-form';
import { ChipGroup } from './Chips';
import { Field } from './Field';
import { ListRow } from './ListRow';
import { SegmentedControl } from './SegmentedControl';
import { Stepper } from './Stepper';

interface FormChoiceProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> {
  control: Control<Values>;
  name: Name;
  label: string;
  values: readonly PathValue<Values, Name>[];
  getLabel(value: PathValue<Values, Name>): string;
}

/** Up to three values are segments; more are chips. */
export function FormChoice<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  label,
  values,
  getLabel,
}: FormChoiceProps<Values, Name>): React.JSX.Element {
  const { field } = useController({ control, name });
  const Choice = values.length > 3 ? ChipGroup : SegmentedControl;
  return (
    <Field label={label}>
      <Choice
        label={label}
        options={values.map(value => ({ value, label: getLabel(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

interface FormStepperRowProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
}

export function FormStepperRow<Values extends FieldValues>({
  control,
  name,
  formatValue,
  ...stepperProps
}: FormStepperRowProps<Values>): React.JSX.Element {
  const { field } = useController({ control, name });
  return (
    <ListRow
      title={stepperProps.label}
      control={
        <Stepper
          {...stepperProps}
          value={field.value}
          valueText={formatValue?.(field.value)}
          onChange={field.onChange}
        />
      }
    />
  );
}
