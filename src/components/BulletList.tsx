import React from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

interface BulletListProps {
  items: string[];
}

export function BulletList({ items }: BulletListProps): React.JSX.Element {
  return (
    <Card className="gap-3">
      {items.map((item, index) => (
        <View key={index} className="flex-row gap-3">
          <View className="mt-2 h-1.5 w-1.5 rounded-full bg-link" />
          <Text selectable className="flex-1">
            {item}
          </Text>
        </View>
      ))}
    </Card>
  );
}
