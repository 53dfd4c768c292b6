import { useMiniApps } from '@/features/catalog/catalog-context';
import { FAVORITE_IDS } from '@/features/catalog/favorites';
import type { MiniAppManifest } from '@/features/catalog/manifest';
import { usePreference } from '@/store/preferences';

export function useFavoriteMiniApps(): [
  MiniAppManifest[],
  (favorites: MiniAppManifest[]) => void,
] {
  const miniApps = useMiniApps();
  const [favoriteIds, setFavoriteIds] = usePreference(FAVORITE_IDS);
  return [
    favoriteIds.flatMap(id => miniApps.filter(miniApp => miniApp.id === id)),
    favorites => setFavoriteIds(favorites.map(miniApp => miniApp.id)),
  ];
}
