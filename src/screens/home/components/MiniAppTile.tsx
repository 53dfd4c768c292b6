import Lock from 'lucide-react-native/icons/lock';
import React from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/Toast';
import { useFavorite } from '@/features/catalog/favorites';
import { useCatalogTranslate } from '@/features/catalog/locales';
import type { MiniAppManifest } from '@/features/catalog/manifest';
import { MiniAppIcon } from '@/features/catalog/MiniAppIcon';
import { useRootNavigation } from '@/features/catalog/routes';
import { useCanOpenMiniApp } from '@/features/catalog/use-access';
import { useLanguage } from '@/i18n/translations';
import { useServices } from '@/services/services-context';
import { useTranslate } from '../locales';

const MIN_TILE_WIDTH = 84;

/** Large text gets fewer columns. */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(
    2,
    Math.floor((width - 16) / (MIN_TILE_WIDTH * Math.max(1, fontScale * 0.9))),
  );
}

interface MiniAppTileProps {
  miniApp: MiniAppManifest;
}

export function MiniAppTile({ miniApp }: MiniAppTileProps): React.JSX.Element {
  const t = useTranslate();
  const tCatalog = useCatalogTranslate();
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const name = miniApp.name[useLanguage()];
  const isLocked = !useCanOpenMiniApp(miniApp.id);
  const [isFavorite, toggleFavorite] = useFavorite(miniApp.id);

  const handleLongPress = (): void => {
    toggleFavorite();
    haptics.playFeedback('success');
    showToast({ message: t(isFavorite ? 'removedFavorite' : 'addedFavorite') });
  };

  return (
    <Pressable
      role="button"
      testID="mini-app-tile"
      aria-label={isLocked ? tCatalog('lockedName', { name }) : name}
      onPress={() => navigation.navigate('MiniApp', { id: miniApp.id })}
      onLongPress={handleLongPress}
      className="items-center gap-1.5 py-1.5 active:opacity-60"
    >
      <View>
        <MiniAppIcon miniApp={miniApp} size={60} />
        {isLocked && (
          <View className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full bg-card">
            <Icon icon={Lock} size={13} tone="foreground" />
          </View>
        )}
      </View>
      <Text variant="caption" numberOfLines={2} className="px-0.5 text-center">
        {name}
      </Text>
    </Pressable>
  );
}

interface TileCardProps {
  miniApps: MiniAppManifest[];
}

export function TileCard({ miniApps }: TileCardProps): React.JSX.Element {
  const width = `${100 / useColumnCount()}%` as const;
  return (
    <Card>
      <View className="-mx-4 -my-2 flex-row flex-wrap">
        {miniApps.map(miniApp => (
          <View key={miniApp.id} style={{ width }}>
            <MiniAppTile miniApp={miniApp} />
          </View>
        ))}
      </View>
    </Card>
  );
}
