import React from 'react';
import { Pressable, View } from 'react-native';
import type { SelectProps } from './options';
import { Text } from './Text';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): React.JSX.Element {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-xl bg-fill"
    >
      {options.map(option => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-h-[44px] flex-auto p-[3px] active:opacity-60"
        >
          <View
            className={`grow items-center justify-center rounded-[9px] px-2 ${
              option.value === value ? 'bg-raised' : ''
            }`}
          >
            <Text
              variant="label"
              className="text-center"
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
