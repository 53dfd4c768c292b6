import times from 'lodash-es/times';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  hasError: boolean;
  onChange(value: string): void;
}

/** Six boxes under one nearly invisible input, so that pasting and autofill work. */
export function CodeInput({
  label,
  value,
  hasError,
  onChange,
}: CodeInputProps): React.JSX.Element {
  const getBorderClass = (index: number): string => {
    if (hasError) {
      return 'border-danger';
    }
    return index === value.length ? 'border-link' : 'border-fill';
  };
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {times(CODE_LENGTH, index => (
          <View
            key={index}
            className={`h-[60px] flex-1 items-center justify-center rounded-control border-[1.5px] bg-card ${getBorderClass(
              index,
            )}`}
          >
            <Text variant="title" isNumeric maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text => onChange(text.replace(/\D/g, ''))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS sends no touches to a view with an opacity of 0.01 or less.
        className="text-[1px] opacity-[0.02]"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
