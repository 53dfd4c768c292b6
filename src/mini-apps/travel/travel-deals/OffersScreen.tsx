import xor from 'lodash-es/xor';
import SearchX from 'lucide-react-native/icons/search-x';
import Unplug from 'lucide-react-native/icons/unplug';
import React, { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chips';
import {
  EmptyState,
  ErrorState,
  NoMatchesState,
} from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { describeError } from '@/i18n/common';
import { useLanguage } from '@/i18n/translations';
import { getErrorDetails } from '@/lib/errors';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useListOffersQuery } from './api';
import { describeTrip } from './describe-trip';
import { useTranslate } from './locales';
import { OfferCard } from './OfferCard';
import {
  type Filter,
  FILTERS,
  selectOffers,
  SORT_ORDERS,
  type SortOrder,
} from './offers';
import type { DealScreenProps } from './routes';
import { describeRoute } from './search';

export function OffersScreen({
  navigation,
  route,
}: DealScreenProps<'Offers'>): React.JSX.Element {
  const { search } = route.params;
  const t = useTranslate();
  const language = useLanguage();
  const currency = useServices().localization.getCurrency();
  const {
    data: offers,
    error,
    isFetching,
    refetch,
  } = useListOffersQuery({ search, currency });
  const [order, setOrder] = useState<SortOrder>('cheapest');
  const [filters, setFilters] = useState<Filter[]>([]);

  const renderContent = (): React.JSX.Element => {
    if (isFetching) {
      return <ListSkeleton />;
    }
    if (getErrorDetails(error).code === 'not_configured') {
      return (
        <EmptyState
          icon={Unplug}
          color={CATEGORY_COLORS.developer}
          title={t('notConfigured')}
          message={describeError(error)}
        />
      );
    }
    if (!offers) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (offers.length === 0) {
      return (
        <EmptyState
          icon={SearchX}
          color={CATEGORY_COLORS.travel}
          title={t('noOffers')}
          message={t('noOffersMessage')}
        >
          <Button label={t('changeSearch')} onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    const visibleOffers = selectOffers(offers, order, filters);
    return (
      <>
        <SegmentedControl<SortOrder>
          label={t('sort')}
          options={SORT_ORDERS[search.kind].map(value => ({
            value,
            label: t(`sortOrders.${value}`),
          }))}
          value={order}
          onChange={setOrder}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {FILTERS[search.kind].map(filter => (
            <Chip
              key={filter}
              role="checkbox"
              label={t(`filters.${filter}`)}
              isSelected={filters.includes(filter)}
              onPress={() => setFilters(xor(filters, [filter]))}
            />
          ))}
        </View>
        {visibleOffers.map((offer, index) => (
          <OfferCard
            key={index}
            offer={offer}
            currency={currency}
            onOpen={url => navigation.navigate('Browser', { url })}
          />
        ))}
        {visibleOffers.length === 0 ? (
          <NoMatchesState />
        ) : (
          <Text variant="secondary" tone="muted" className="px-1">
            {t(`priceNote.${search.kind}`)}
          </Text>
        )}
      </>
    );
  };

  return (
    <Screen title={describeRoute(search, language)}>
      <Text tone="muted" className="px-1">
        {describeTrip(search)}
      </Text>
      {renderContent()}
    </Screen>
  );
}
