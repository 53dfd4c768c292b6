import React from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const TINT_CLASSES = {
  muted: 'bg-muted/10',
  link: 'bg-link/10',
  success: 'bg-success/10',
  warning: 'bg-warning/10',
  danger: 'bg-danger/10',
};

export type BadgeTone = keyof typeof TINT_CLASSES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
}

export function Badge({
  label,
  tone = 'muted',
}: BadgeProps): React.JSX.Element {
  // The opaque base keeps the text's contrast the same on any background.
  return (
    <View className="overflow-hidden rounded-full bg-card">
      <View className={`px-2.5 py-1 ${TINT_CLASSES[tone]}`}>
        <Text
          variant="caption"
          weight="semibold"
          tone={tone}
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}
