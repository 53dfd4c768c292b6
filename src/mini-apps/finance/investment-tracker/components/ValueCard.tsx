import React, { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { convertAmount, type RateCache } from '@/features/rates/conversion';
import { useFormatters } from '@/i18n/translations';
import { DAY_MS } from '@/lib/dates';
import { useToday } from '@/services/use-today';
import { useColors } from '@/theme/ThemeProvider';
import { investmentApi } from '../api';
import { formatGain } from '../format';
import { useTranslate } from '../locales';
import type { Portfolio } from '../valuation';

const DAY_COUNT_BY_RANGE = {
  month: 31,
  halfYear: 183,
  year: 366,
  all: Infinity,
};

type Range = keyof typeof DAY_COUNT_BY_RANGE;

interface ValueCardProps {
  portfolio: Portfolio;
  rates: RateCache | null;
}

export function ValueCard({
  portfolio: { currency, valueMinor, gainMinor, uncountedCount, positions },
  rates,
}: ValueCardProps): React.JSX.Element {
  const t = useTranslate();
  const colors = useColors();
  const { formatDate, formatMoney, formatPercent } = useFormatters();
  const today = useToday();
  const [range, setRange] = useState<Range>('year');
  const { data: snapshots = [] } =
    investmentApi.useListPortfolioSnapshotsQuery();
  const points = snapshots.flatMap(snapshot => {
    const x = Date.parse(snapshot.date);
    const y = convertAmount(
      snapshot.valueMinor,
      snapshot.currency,
      currency,
      rates,
    );
    const isInRange =
      (Date.parse(today) - x) / DAY_MS <= DAY_COUNT_BY_RANGE[range];
    return y !== null && isInRange
      ? { x, y, date: formatDate(snapshot.date) }
      : [];
  });
  const [start, end] = [points[0], points[points.length - 1]];
  const hasValue = uncountedCount < positions.length;
  const costMinor = valueMinor - gainMinor;

  return (
    <Card className="gap-3">
      <View className="items-start">
        <Text variant="secondary" tone="muted">
          {t('totalValue')}
        </Text>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {hasValue ? formatMoney(valueMinor, currency) : '–'}
        </Text>
        {hasValue && (
          <Badge
            tone={gainMinor < 0 ? 'danger' : 'success'}
            label={
              formatGain(gainMinor, currency) +
              (costMinor > 0
                ? ` · ${formatPercent(
                    Math.abs(gainMinor * 100) / costMinor,
                    1,
                  )}`
                : '')
            }
          />
        )}
      </View>
      {uncountedCount > 0 && (
        <Text variant="secondary" tone="warning">
          {t('uncounted', { count: uncountedCount })}
        </Text>
      )}
      {points.length > 1 ? (
        <LineChart
          points={points}
          color={end.y < start.y ? colors.danger : colors.success}
          label={t('chartLabel', {
            startValue: formatMoney(start.y, currency),
            startDate: start.date,
            endValue: formatMoney(end.y, currency),
            endDate: end.date,
          })}
          axisLabels={[start.date, end.date]}
          height={110}
        />
      ) : (
        <Text variant="secondary" tone="muted">
          {t('chartHint')}
        </Text>
      )}
      {snapshots.length > 1 && (
        <SegmentedControl
          label={t('range')}
          options={(Object.keys(DAY_COUNT_BY_RANGE) as Range[]).map(value => ({
            value,
            label: t(`ranges.${value}`),
          }))}
          value={range}
          onChange={setRange}
        />
      )}
    </Card>
  );
}
