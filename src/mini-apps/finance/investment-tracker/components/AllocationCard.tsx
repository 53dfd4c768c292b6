import groupBy from 'lodash-es/groupBy';
import orderBy from 'lodash-es/orderBy';
import sumBy from 'lodash-es/sumBy';
import React from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { CATEGORY_COLORS as COLORS } from '@/theme/tokens';
import { useTranslate } from '../locales';
import type { Portfolio } from '../valuation';

const SLICE_COLORS = [
  COLORS.productivity,
  COLORS.learning,
  COLORS.creative,
  COLORS.utilities,
  COLORS.health,
  COLORS.ai,
];

interface AllocationCardProps {
  portfolio: Portfolio;
}

/** Each symbol's share of the total, as a stacked bar. The smallest share one slice. */
export function AllocationCard({
  portfolio,
}: AllocationCardProps): React.JSX.Element | null {
  const t = useTranslate();
  const { formatPercent } = useFormatters();
  const shares = orderBy(
    Object.entries(groupBy(portfolio.positions, 'symbol')).map(
      ([name, positions]) => ({
        name,
        value: sumBy(
          positions,
          position => position.converted?.valueMinor ?? 0,
        ),
      }),
    ),
    'value',
    'desc',
  );
  const namedCount = SLICE_COLORS.length - 1;
  const slices = [
    ...shares.slice(0, namedCount),
    {
      name: t('otherHoldings'),
      value: sumBy(shares.slice(namedCount), 'value'),
    },
  ].filter(slice => slice.value > 0);
  if (slices.length < 2) {
    return null;
  }
  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="secondary" tone="muted">
        {t('allocation')}
      </Text>
      <View
        aria-hidden
        className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full"
      >
        {slices.map(({ name, value }, index) => (
          <View
            key={name}
            style={{
              flexGrow: value / portfolio.valueMinor,
              backgroundColor: SLICE_COLORS[index],
            }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {slices.map(({ name, value }, index) => (
          <View key={name} className="flex-row items-center gap-1.5">
            <View
              className="h-2 w-2 rounded-full"
              style={{ backgroundColor: SLICE_COLORS[index] }}
            />
            <Text variant="secondary" isNumeric>{`${name} ${formatPercent(
              (value * 100) / portfolio.valueMinor,
            )}`}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
