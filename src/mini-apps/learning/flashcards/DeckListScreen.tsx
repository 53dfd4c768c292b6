import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import sumBy from 'lodash-es/sumBy';
import React from 'react';
import { AddButton } from '@/components/AddButton';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BarChart } from '@/components/charts/BarChart';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import {
  useCurrentMiniApp,
  useOnOpen,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { useFormatters } from '@/i18n/translations';
import { useToday } from '@/services/use-today';
import { TrackerEmptyState } from '@/templates/tracker/TrackerEmptyState';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { flashcardApi } from './api';
import { useTranslate } from './locales';
import type { FlashcardScreenProps } from './routes';

export function DeckListScreen({
  navigation,
}: FlashcardScreenProps<'DeckList'>): React.JSX.Element {
  const t = useTranslate();
  const { formatDate, formatNumber } = useFormatters();
  const today = useToday();
  const exportAction = useExportAction(useCurrentMiniApp());
  const decks = flashcardApi.useListDecksQuery(today);
  const { data: forecast = [] } =
    flashcardApi.useListFlashcardForecastQuery(today);
  const [getCard] = flashcardApi.useLazyGetFlashcardQuery();
  const openForm = (): void => navigation.navigate('DeckForm', {});
  const openImport = (): void => navigation.navigate('CardImport');
  const menu = [
    { label: t('import'), icon: FileUp, onPress: openImport },
    exportAction,
  ];

  // Search passes a card's id, and Today a deck's.
  useOnOpen(async ({ recordId }) => {
    if (!recordId) {
      return;
    }
    const { data: card } = await getCard(recordId);
    navigation.navigate('Deck', { deckId: card?.deckId ?? recordId });
    if (card) {
      navigation.navigate('CardForm', { deckId: card.deckId, card });
    }
  });

  const emptyState = (
    <TrackerEmptyState message={t('emptyMessage')} onAdd={openForm}>
      <Button variant="plain" label={t('import')} onPress={openImport} />
    </TrackerEmptyState>
  );
  if (decks.data?.length === 0) {
    return <MiniAppScreen menu={menu}>{emptyState}</MiniAppScreen>;
  }

  return (
    <MiniAppScreen isScrollable={false} menu={menu}>
      <TrackerList
        query={decks}
        header={
          decks.data && (
            <Card>
              <Text variant="secondary" tone="muted">
                {t('toStudyToday')}
              </Text>
              <Text variant="figure" isNumeric>
                {t('cards', {
                  count: sumBy(
                    decks.data,
                    deck => deck.dueCount + deck.newCount,
                  ),
                })}
              </Text>
              {forecast.some(day => day.dueCount > 0) && (
                <>
                  <Text variant="secondary" tone="muted" className="mb-2 mt-3">
                    {t('forecast', {
                      total: formatNumber(sumBy(forecast, 'dueCount')),
                    })}
                  </Text>
                  <BarChart
                    color={CATEGORY_COLORS.learning}
                    bars={forecast.map(({ date, dueCount }) => ({
                      label: formatDate(date, 'weekday'),
                      value: dueCount,
                      valueText: t('dueCards', { count: dueCount }),
                      isHighlighted: date === today,
                    }))}
                  />
                </>
              )}
            </Card>
          )
        }
        getSection={() => ({ title: t('decks') })}
        renderRow={deck => (
          <ListRow
            title={deck.name}
            subtitle={`${t('cards', { count: deck.cardCount })} · ${t(
              'newCards',
              { count: deck.newCount },
            )}`}
            leading={
              <IconCircle icon={Layers} color={CATEGORY_COLORS.learning} />
            }
            trailing={
              deck.dueCount > 0 && (
                <Badge
                  tone="link"
                  label={t('dueBadge', { count: deck.dueCount })}
                />
              )
            }
            hasChevron
            onPress={() => navigation.navigate('Deck', { deckId: deck.id })}
          />
        )}
        emptyState={emptyState}
      />
      <AddButton onPress={openForm} />
    </MiniAppScreen>
  );
}
