import React from 'react';
import { Pressable } from 'react-native';
import { Text } from '@/components/Text';

const STATES = {
  idle: { className: 'border-card', tone: 'foreground' },
  selected: { className: 'border-link', tone: 'link' },
  correct: { className: 'border-success', tone: 'success' },
  wrong: { className: 'border-danger', tone: 'danger' },
} as const;

export type TileState = keyof typeof STATES;

interface AnswerTileProps {
  label: string;
  state: TileState;
  isDisabled: boolean;
  onPress(): void;
}

export function AnswerTile({
  label,
  state,
  isDisabled,
  onPress,
}: AnswerTileProps): React.JSX.Element {
  return (
    <Pressable
      role="radio"
      aria-checked={state === 'selected'}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-[60px] justify-center rounded-control border-2 bg-card px-3 py-2 active:opacity-60 ${STATES[state].className}`}
    >
      <Text weight="semibold" tone={STATES[state].tone} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
