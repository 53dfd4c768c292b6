import { FlashList } from '@shopify/flash-list';
import sortBy from 'lodash-es/sortBy';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '@/components/Chips';
import { useCatalogTranslate } from '@/features/catalog/locales';
import type { Category, MiniAppManifest } from '@/features/catalog/manifest';
import { useCommonTranslate } from '@/i18n/common';
import { foldText } from '@/lib/text';
import { MiniAppTile, useColumnCount } from '../components/MiniAppTile';
import { useTranslate } from '../locales';
import { FavoritesSection } from './FavoritesSection';
import { HomeNotices } from './HomeNotices';

const KEEP_SCROLL_OFFSET = { disabled: true };

interface MiniAppGridProps {
  miniApps: MiniAppManifest[];
}

export function MiniAppGrid({ miniApps }: MiniAppGridProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const tCatalog = useCatalogTranslate();
  const [category, setCategory] = useState<Category | 'all'>('all');
  const categories = [...new Set(miniApps.map(miniApp => miniApp.category))];
  const options = [
    { value: 'all' as const, label: tCommon('all') },
    ...sortBy(
      categories.map(value => ({
        value,
        label: tCatalog(`categories.${value}`),
      })),
      option => foldText(option.label),
    ),
  ];
  return (
    <FlashList
      data={miniApps.filter(
        miniApp => category === 'all' || miniApp.category === category,
      )}
      numColumns={useColumnCount()}
      keyExtractor={miniApp => miniApp.id}
      renderItem={({ item }) => <MiniAppTile miniApp={item} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View className="gap-2 px-2 pb-1.5">
          <HomeNotices />
          <FavoritesSection />
          <ChipGroup
            label={t('categories')}
            options={options}
            value={category}
            onChange={setCategory}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 8, paddingBottom: 16 },
});
