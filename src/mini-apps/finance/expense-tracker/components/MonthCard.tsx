import sum from 'lodash-es/sum';
import React from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import type { CalendarMonth } from '@/lib/dates';
import { useToday } from '@/services/use-today';
import { MonthSwitcher } from '@/templates/tracker/MonthSwitcher';
import { useColors } from '@/theme/ThemeProvider';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { expenseApi } from '../api';
import { computeBudgetProgress } from '../budget';
import { useLedger } from '../ledger-context';
import { useTranslate } from '../locales';

const WARNING_PERCENT = 80;

interface BudgetBarProps {
  name: string;
  spentMinor: number;
  limitMinor: number;
}

function BudgetBar({
  name,
  spentMinor,
  limitMinor,
}: BudgetBarProps): React.JSX.Element {
  const t = useTranslate();
  const colors = useColors();
  const { formatMoney, formatPercent } = useFormatters();
  const { currency } = useLedger();
  const { percent, isReached } = computeBudgetProgress(spentMinor, limitMinor);
  const colorBelowLimit =
    percent >= WARNING_PERCENT
      ? CATEGORY_COLORS.learning
      : CATEGORY_COLORS.finance;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">{name}</Text>
        <Text
          variant="secondary"
          isNumeric
          tone={isReached ? 'danger' : 'muted'}
          weight={isReached ? 'semibold' : 'regular'}
        >
          {t('budgetProgress', {
            spent: formatMoney(spentMinor, currency, true),
            limit: formatMoney(limitMinor, currency, true),
            percent: formatPercent(percent),
          })}
        </Text>
      </View>
      <ProgressBar
        percent={percent}
        color={isReached ? colors.destructive : colorBelowLimit}
        label={t('budgetFor', { name })}
      />
    </View>
  );
}

interface MonthCardProps {
  month: CalendarMonth;
  onChangeMonth(month: CalendarMonth): void;
  onEditBudgets(): void;
  onShowInsights(): void;
}

/** The month's total and its budget bars. */
export function MonthCard({
  month,
  onChangeMonth,
  onEditBudgets,
  onShowInsights,
}: MonthCardProps): React.JSX.Element {
  const t = useTranslate();
  const { formatMoney, formatMonth } = useFormatters();
  const { currency, categories } = useLedger();
  const isThisYear = month.startsWith(useToday().slice(0, 4));
  const { data: summary } = expenseApi.useGetExpenseMonthSummaryQuery(month);
  const {
    spentByCategory = {},
    limitByCategory = {},
    pendingCount = 0,
  } = summary ?? {};
  const budgetedCategories = categories.filter(
    ({ id }) => id in limitByCategory,
  );
  return (
    <Card className="gap-3">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="secondary" tone="muted">
            {t('spentIn', {
              month: formatMonth(month, isThisYear ? 'long' : 'withYear'),
            })}
          </Text>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {summary
              ? formatMoney(sum(Object.values(spentByCategory)), currency)
              : ' '}
          </Text>
        </View>
        <MonthSwitcher month={month} onChange={onChangeMonth} />
      </View>
      {pendingCount > 0 && (
        <Text variant="secondary" tone="warning">
          {t('pendingRates', { count: pendingCount })}
        </Text>
      )}
      {budgetedCategories.map(({ id, name }) => (
        <BudgetBar
          key={id}
          name={name}
          spentMinor={spentByCategory[id] ?? 0}
          limitMinor={limitByCategory[id]}
        />
      ))}
      <View className="-mx-1 -mb-3 -mt-1 flex-row flex-wrap justify-between">
        <Button
          variant="inline"
          label={t(budgetedCategories.length > 0 ? 'editBudgets' : 'setBudget')}
          onPress={onEditBudgets}
        />
        <Button
          variant="inline"
          label={t('insights')}
          onPress={onShowInsights}
        />
      </View>
    </Card>
  );
}
