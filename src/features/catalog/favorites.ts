import xor from 'lodash-es/xor';
import { type Preference, usePreference } from '@/store/preferences';

/** Mini-app ids, in the user's order. */
export const FAVORITE_IDS: Preference<string[]> = {
  key: 'catalog.favoriteIds',
  defaultValue: [],
};

export function useFavorite(miniAppId: string): [boolean, () => void] {
  const [favoriteIds, setFavoriteIds] = usePreference(FAVORITE_IDS);
  return [
    favoriteIds.includes(miniAppId),
    () => setFavoriteIds(xor(favoriteIds, [miniAppId])),
  ];
}
