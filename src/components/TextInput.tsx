import React from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useColors, useThemeScheme } from '@/theme/ThemeProvider';

export interface TextInputProps extends NativeTextInputProps {
  ref?: React.Ref<NativeTextInput>;
}

/** A themed input without a frame. */
export function TextInput({
  className = '',
  ...props
}: TextInputProps): React.JSX.Element {
  const colors = useColors();
  const scheme = useThemeScheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      keyboardAppearance={scheme}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`min-w-0 text-foreground ${className}`}
      {...props}
    />
  );
}
