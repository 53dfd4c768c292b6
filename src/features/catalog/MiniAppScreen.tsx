import Star from 'lucide-react-native/icons/star';
import React from 'react';
import { MenuButton, type SheetAction } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { Screen, type ScreenProps } from '@/components/Screen';
import { useLanguage } from '@/i18n/translations';
import { useCurrentMiniApp } from './catalog-context';
import { useFavorite } from './favorites';
import { useCatalogTranslate } from './locales';

interface MiniAppScreenProps extends ScreenProps {
  /** With a menu, the Favorites star moves into it. */
  menu?: SheetAction[];
}

/** The first screen of a mini-app: its name as the title, and the Favorites star. */
export function MiniAppScreen({
  menu,
  actions,
  ...screenProps
}: MiniAppScreenProps): React.JSX.Element {
  const t = useCatalogTranslate();
  const miniApp = useCurrentMiniApp();
  const title = miniApp.name[useLanguage()];
  const [isFavorite, toggleFavorite] = useFavorite(miniApp.id);
  const favoriteAction = {
    icon: Star,
    label: t(isFavorite ? 'removeFavorite' : 'addFavorite'),
    onPress: toggleFavorite,
  };
  return (
    <Screen
      title={title}
      actions={
        <>
          {actions}
          {menu ? (
            <MenuButton title={title} actions={[...menu, favoriteAction]} />
          ) : (
            <IconButton {...favoriteAction} isFilled={isFavorite} />
          )}
        </>
      }
      {...screenProps}
    />
  );
}
