import React from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { SelectProps } from './options';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  onPress(): void;
}

export function Chip({
  label,
  isSelected = false,
  role = 'button',
  onPress,
}: ChipProps): React.JSX.Element {
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="py-1 active:opacity-60"
    >
      <View
        className={`min-h-[36px] min-w-[44px] items-center justify-center rounded-full px-4 ${
          isSelected ? 'bg-primary' : 'bg-card'
        }`}
      >
        <Text variant="label" tone={isSelected ? 'white' : 'foreground'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** One choice from a row that scrolls to the screen's edges. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): React.JSX.Element {
  return (
    <View role="radiogroup" aria-label={label} className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
