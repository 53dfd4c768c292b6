import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '@/theme/ThemeProvider';
import { WHITE } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: {
    className: 'min-h-[52px] rounded-control bg-primary px-5',
    tone: 'white',
  },
  destructive: {
    className: 'min-h-[52px] rounded-control bg-destructive px-5',
    tone: 'white',
  },
  secondary: {
    className: 'min-h-[52px] rounded-control bg-card px-5',
    tone: 'link',
  },
  plain: { className: 'min-h-[44px] px-2', tone: 'link' },
  /** A compact action beside a title or inside a row. */
  inline: { className: 'min-h-[44px] min-w-[44px] px-1', tone: 'link' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): React.JSX.Element {
  const colors = useColors();
  const { className, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${className} ${
        isDisabled ? 'opacity-40' : ''
      }`}
    >
      {isBusy ? (
        <ActivityIndicator
          aria-hidden
          color={tone === 'white' ? WHITE : colors.link}
        />
      ) : (
        icon && <Icon icon={icon} tone={tone} />
      )}
      <Text
        variant={variant === 'inline' ? 'label' : 'body'}
        weight={variant === 'inline' ? 'medium' : 'semibold'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
