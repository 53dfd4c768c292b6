import ChartPie from 'lucide-react-native/icons/chart-pie';
import orderBy from 'lodash-es/orderBy';
import sumBy from 'lodash-es/sumBy';
import times from 'lodash-es/times';
import React, { useState } from 'react';
import { View } from 'react-native';
import { Card, RowGroup } from '@/components/Card';
import { BarChart } from '@/components/charts/BarChart';
import { DonutChart } from '@/components/charts/DonutChart';
import { EmptyState } from '@/components/EmptyState';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { addMonths } from '@/lib/dates';
import { MonthSwitcher } from '@/templates/tracker/MonthSwitcher';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { expenseApi } from '../api';
import { useLedger } from '../ledger-context';
import { useTranslate } from '../locales';
import type { ExpenseScreenProps } from '../routes';

const CHARTED_MONTH_COUNT = 6;

export function InsightsScreen({
  route,
}: ExpenseScreenProps<'ExpenseInsights'>): React.JSX.Element {
  const t = useTranslate();
  const { formatMoney, formatMonth, formatPercent } = useFormatters();
  const { currency, categories } = useLedger();
  const [month, setMonth] = useState(route.params.month);
  const months = times(CHARTED_MONTH_COUNT, index =>
    addMonths(month, index + 1 - CHARTED_MONTH_COUNT),
  );
  const { data: summary } = expenseApi.useGetExpenseMonthSummaryQuery(month);
  const { data: totalByMonth = {} } = expenseApi.useSumExpensesByMonthQuery([
    months[0],
    month,
  ]);

  const slices = orderBy(
    categories.map(category => ({
      ...category,
      value: summary?.spentByCategory[category.id] ?? 0,
    })),
    'value',
    'desc',
  ).filter(slice => slice.value > 0);
  const totalMinor = sumBy(slices, 'value');
  const bars = months.map(barMonth => {
    const value = totalByMonth[barMonth] ?? 0;
    return {
      label: formatMonth(barMonth, 'short'),
      value,
      valueText: formatMoney(value, currency),
      isHighlighted: barMonth === month,
    };
  });

  return (
    <Screen title={t('insights')}>
      <Card className="gap-2">
        <View className="-mt-2 flex-row items-center">
          <Text variant="header" className="flex-1">
            {formatMonth(month)}
          </Text>
          <MonthSwitcher month={month} onChange={setMonth} />
        </View>
        {slices.length > 0 ? (
          <DonutChart
            slices={slices}
            label={slices
              .map(
                ({ name, value }) => `${name}: ${formatMoney(value, currency)}`,
              )
              .join(', ')}
          >
            <Text
              variant="subtitle"
              isNumeric
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatMoney(totalMinor, currency)}
            </Text>
          </DonutChart>
        ) : (
          summary && (
            <EmptyState
              icon={ChartPie}
              color={CATEGORY_COLORS.finance}
              title={t('emptyMonth')}
            />
          )
        )}
      </Card>
      <Section title={t('byMonth')}>
        <Card>
          <BarChart bars={bars} color={CATEGORY_COLORS.finance} />
        </Card>
      </Section>
      {slices.length > 0 && (
        <Section title={t('byCategory')}>
          <RowGroup>
            {slices.map(({ id, name, icon, color, value }) => (
              <ListRow
                key={id}
                leading={<IconCircle icon={icon} color={color} />}
                title={name}
                subtitle={formatPercent((value * 100) / totalMinor)}
                trailing={
                  <Text weight="semibold" isNumeric>
                    {formatMoney(value, currency)}
                  </Text>
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
