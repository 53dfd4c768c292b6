import React from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  /** Muted text, or an inline button or badge. */
  trailing?: React.ReactNode;
}

export function SectionTitle({
  title,
  trailing,
}: SectionTitleProps): React.JSX.Element {
  return (
    <View className="min-h-[34px] flex-row items-center gap-2 px-1">
      <Text
        role="heading"
        variant="secondary"
        weight="semibold"
        tone="muted"
        className="flex-1 uppercase tracking-[0.4px]"
      >
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="secondary" tone="muted" isNumeric>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

interface SectionProps extends SectionTitleProps {
  children: React.ReactNode;
}

export function Section({
  children,
  ...titleProps
}: SectionProps): React.JSX.Element {
  return (
    <View>
      <SectionTitle {...titleProps} />
      <View className="gap-3">{children}</View>
    </View>
  );
}
