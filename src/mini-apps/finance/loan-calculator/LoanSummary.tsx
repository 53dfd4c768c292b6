import React from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { LineChart, type Point } from '@/components/charts/LineChart';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { computeSchedule, type Schedule } from './amortization';
import { translate, useTranslate } from './locales';
import type { LoanPlan } from './routes';

function formatDuration(monthCount: number): string {
  const values = {
    years: Math.floor(monthCount / 12),
    months: monthCount % 12,
  };
  if (values.years === 0) {
    return translate('months', values);
  }
  return translate(values.months === 0 ? 'years' : 'duration', values);
}

interface LoanSummaryProps {
  plan: LoanPlan;
  hasChart?: boolean;
}

/** The payment and totals, and what the extra payments save. */
export function LoanSummary({
  plan: { loan, extra, currency },
  hasChart,
}: LoanSummaryProps): React.JSX.Element {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const schedule = computeSchedule(loan, extra);
  const baseline =
    extra.monthlyMinor + extra.lumpSumMinor > 0
      ? computeSchedule(loan)
      : schedule;
  const savedMinor = baseline.totalInterestMinor - schedule.totalInterestMinor;
  const savedMonthCount =
    baseline.installments.length - schedule.installments.length;
  const duration = formatDuration(schedule.installments.length);
  const principal = formatMoney(loan.principalMinor, currency, true);
  const listPoints = ({ installments }: Schedule): Point[] => [
    { x: 0, y: loan.principalMinor },
    ...installments.map(({ month, balanceMinor }) => ({
      x: month,
      y: balanceMinor,
    })),
  ];
  const stats = [
    {
      label: t('totalInterest'),
      value: formatMoney(schedule.totalInterestMinor, currency),
    },
    {
      label: t('totalPaid'),
      value: formatMoney(
        loan.principalMinor + schedule.totalInterestMinor,
        currency,
      ),
    },
    { label: t('paidOffIn'), value: duration },
  ];

  return (
    <Card className="gap-3">
      <View>
        <Text variant="secondary" tone="muted">
          {t('monthlyPayment')}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="figure" aria-live="polite">
            {formatMoney(schedule.paymentMinor, currency)}
          </Text>
          {extra.monthlyMinor > 0 && (
            <Text variant="label" tone="muted">
              {t('withExtra', {
                amount: formatMoney(extra.monthlyMinor, currency, true),
              })}
            </Text>
          )}
        </View>
      </View>
      {hasChart && (
        <LineChart
          points={listPoints(schedule)}
          comparisonPoints={
            baseline === schedule ? undefined : listPoints(baseline)
          }
          color={CATEGORY_COLORS.finance}
          label={t('chartLabel', { amount: principal, duration })}
          axisLabels={[
            `${t('balance')} ${principal}`,
            formatDuration(baseline.installments.length),
          ]}
        />
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        {stats.map(({ label, value }) => (
          <View key={label} accessible>
            <Text weight="semibold" isNumeric>
              {value}
            </Text>
            <Text variant="secondary" tone="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {(savedMinor > 0 || savedMonthCount > 0) && (
        <Text variant="label" tone="success">
          {t(savedMonthCount > 0 ? 'savings' : 'interestSavings', {
            amount: formatMoney(savedMinor, currency),
            duration: formatDuration(savedMonthCount),
          })}
        </Text>
      )}
    </Card>
  );
}
