import React from 'react';
import { View } from 'react-native';
import { useCommonTranslate } from '@/i18n/common';
import { RowGroup } from './Card';

/** Stands in for a card of rows while they load. */
export function ListSkeleton(): React.JSX.Element {
  const t = useCommonTranslate();
  return (
    <RowGroup accessible role="progressbar" aria-label={t('loading')}>
      {[0, 1, 2].map(index => (
        <View key={index} className="flex-row items-center gap-3 p-4">
          <View className="h-9 w-9 rounded-full bg-fill" />
          <View className="flex-1 gap-2">
            <View className="h-3 w-3/5 rounded-full bg-fill" />
            <View className="h-2.5 w-2/5 rounded-full bg-fill" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
