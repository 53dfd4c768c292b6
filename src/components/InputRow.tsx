import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { TextInput, type TextInputProps } from './TextInput';

interface InputRowProps extends TextInputProps {
  icon: LucideIcon;
  /** Also the placeholder. */
  label: string;
}

/** A text input as one row of a RowGroup. */
export function InputRow({
  icon,
  label,
  ...props
}: InputRowProps): React.JSX.Element {
  return (
    <View className="flex-row items-center gap-3 pl-4">
      <Icon icon={icon} />
      <TextInput
        aria-label={label}
        placeholder={label}
        className="min-h-[52px] flex-1 pr-4 text-[16px]"
        {...props}
      />
    </View>
  );
}
