import React from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface StatTilesProps {
  stats: { value: string; label: string }[];
}

export function StatTiles({ stats }: StatTilesProps): React.JSX.Element {
  return (
    <View className="flex-row flex-wrap gap-3">
      {stats.map(({ value, label }) => (
        <View
          key={label}
          accessible
          className="min-w-[28%] flex-auto rounded-card bg-card px-3.5 py-3"
        >
          <Text variant="subtitle" isNumeric>
            {value}
          </Text>
          <Text variant="secondary" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
