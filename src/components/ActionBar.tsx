import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export interface BarAction {
  label: string;
  icon: LucideIcon;
  isActive?: boolean;
  onPress(): void;
}

interface ActionBarProps {
  actions: BarAction[];
  isDisabled?: boolean;
}

export function ActionBar({
  actions,
  isDisabled,
}: ActionBarProps): React.JSX.Element {
  return (
    <View className="flex-row rounded-card bg-card px-1">
      {actions.map(({ label, icon, isActive, onPress }) => (
        <Pressable
          key={label}
          role="button"
          disabled={isDisabled}
          onPress={() => onPress()}
          className={`min-h-[62px] flex-auto items-center justify-center gap-1 px-0.5 active:opacity-50 ${
            isDisabled ? 'opacity-40' : ''
          }`}
        >
          <Icon icon={icon} tone="link" isFilled={isActive} />
          <Text
            variant="caption"
            tone="link"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
