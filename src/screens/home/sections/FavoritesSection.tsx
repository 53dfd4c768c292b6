import Star from 'lucide-react-native/icons/star';
import React from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useRootNavigation } from '@/features/catalog/routes';
import { useCommonTranslate } from '@/i18n/common';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { TileCard } from '../components/MiniAppTile';
import { useFavoriteMiniApps } from '../hooks/use-favorite-mini-apps';
import { useTranslate } from '../locales';

export function FavoritesSection(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const navigation = useRootNavigation();
  const [favorites] = useFavoriteMiniApps();
  return (
    <Section
      title={t('favorites')}
      trailing={
        <Button
          variant="inline"
          label={tCommon('edit')}
          onPress={() => navigation.navigate('Favorites')}
        />
      }
    >
      {favorites.length > 0 ? (
        <TileCard miniApps={favorites} />
      ) : (
        <Card className="flex-row items-center gap-3">
          <IconCircle icon={Star} color={CATEGORY_COLORS.learning} />
          <Text
            variant="label"
            weight="regular"
            tone="muted"
            className="flex-1"
          >
            {t('favoritesHint')}
          </Text>
        </Card>
      )}
    </Section>
  );
}
