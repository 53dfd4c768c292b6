import React, { useRef } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { ACCENT_KEYS, type Course } from '../course';
import { useTranslate } from '../locales';

interface AnswerInputProps {
  course: Course;
  value: string;
  isDisabled: boolean;
  onChange(value: string): void;
  onSubmit(): void;
}

export function AnswerInput({
  course,
  value,
  isDisabled,
  onChange,
  onSubmit,
}: AnswerInputProps): React.JSX.Element {
  const t = useTranslate();
  // Counted from the end, so that it stays valid when an accent key changes the text.
  const lengthAfterCursor = useRef(0);
  const insertCharacter = (character: string): void => {
    const index = Math.max(0, value.length - lengthAfterCursor.current);
    onChange(value.slice(0, index) + character + value.slice(index));
  };
  return (
    <>
      <TextField
        label={t('yourAnswer')}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onSelectionChange={({ nativeEvent }) => {
          lengthAfterCursor.current = Math.max(
            0,
            value.length - nativeEvent.selection.end,
          );
        }}
        readOnly={isDisabled}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        maxLength={100}
        returnKeyType="done"
      />
      <View className="flex-row flex-wrap gap-2">
        {ACCENT_KEYS[course].map(character => (
          <Pressable
            key={character}
            role="button"
            disabled={isDisabled}
            onPress={() => insertCharacter(character)}
            className="min-h-[44px] min-w-[44px] items-center justify-center rounded-control bg-card active:opacity-60"
          >
            <Text variant="header" weight="medium">
              {character}
            </Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}
