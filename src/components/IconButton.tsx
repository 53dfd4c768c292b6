import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import type { Tone } from './Text';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  tone?: Tone;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'link',
  isFilled,
  isDisabled,
}: IconButtonProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${
        isDisabled ? 'opacity-30' : ''
      }`}
    >
      <Icon icon={icon} size={22} tone={tone} isFilled={isFilled} />
    </Pressable>
  );
}
