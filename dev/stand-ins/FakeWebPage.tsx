import React, { useEffect } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import type { WebPageProps } from '@/services/views';

/** Shows the address and loads nothing. */
export function FakeWebPage({
  url,
  onProgress,
}: WebPageProps): React.JSX.Element {
  useEffect(() => onProgress(1), [onProgress]);
  return (
    <View className="flex-1 items-center justify-center gap-1 bg-card p-6">
      <Text tone="muted">A phone loads this page here:</Text>
      <Text className="text-center">{url}</Text>
    </View>
  );
}
