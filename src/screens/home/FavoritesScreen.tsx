import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import React from 'react';
import { RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useMiniApps } from '@/features/catalog/catalog-context';
import { sortMiniApps } from '@/features/catalog/filter-mini-apps';
import { MiniAppIcon } from '@/features/catalog/MiniAppIcon';
import { useLanguage } from '@/i18n/translations';
import { moveItem } from '@/lib/arrays';
import { useFavoriteMiniApps } from './hooks/use-favorite-mini-apps';
import { useTranslate } from './locales';

export function FavoritesScreen(): React.JSX.Element {
  const t = useTranslate();
  const language = useLanguage();
  const [favorites, setFavorites] = useFavoriteMiniApps();
  const otherMiniApps = sortMiniApps(useMiniApps(), language).filter(
    miniApp => !favorites.includes(miniApp),
  );

  return (
    <Screen title={t('favorites')}>
      {favorites.length > 0 && (
        <RowGroup>
          {favorites.map((miniApp, index) => {
            const name = miniApp.name[language];
            return (
              <ListRow
                key={miniApp.id}
                leading={<MiniAppIcon miniApp={miniApp} />}
                title={name}
                control={
                  <>
                    <IconButton
                      icon={ChevronUp}
                      label={t('moveUp', { name })}
                      isDisabled={index === 0}
                      onPress={() =>
                        setFavorites(moveItem(favorites, index, index - 1))
                      }
                    />
                    <IconButton
                      icon={ChevronDown}
                      label={t('moveDown', { name })}
                      isDisabled={index === favorites.length - 1}
                      onPress={() =>
                        setFavorites(moveItem(favorites, index, index + 1))
                      }
                    />
                    <IconButton
                      icon={CircleMinus}
                      tone="danger"
                      label={t('removeNamed', { name })}
                      onPress={() =>
                        setFavorites(
                          favorites.filter(other => other !== miniApp),
                        )
                      }
                    />
                  </>
                }
              />
            );
          })}
        </RowGroup>
      )}
      {otherMiniApps.length > 0 && (
        <Section title={t('otherTools')}>
          <RowGroup>
            {otherMiniApps.map(miniApp => (
              <ListRow
                key={miniApp.id}
                leading={<MiniAppIcon miniApp={miniApp} />}
                title={miniApp.name[language]}
                control={
                  <IconButton
                    icon={CirclePlus}
                    label={t('addNamed', { name: miniApp.name[language] })}
                    onPress={() => setFavorites([...favorites, miniApp])}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
