import sumBy from 'lodash-es/sumBy';
import React from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import type { CalendarMonth } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';
import type { MonthTotal } from './repository';

interface MonthTotalCardProps {
  month: CalendarMonth;
  totals: MonthTotal[];
}

/** Currencies stand side by side, so that the total is exact and needs no rate. */
export function MonthTotalCard({
  month,
  totals,
}: MonthTotalCardProps): React.JSX.Element {
  const t = useTranslate();
  const { formatMoney, formatMonth } = useFormatters();
  const { localization } = useServices();
  const [
    mainTotal = formatMoney(0, localization.getCurrency()),
    ...otherTotals
  ] = totals.map(total => formatMoney(total.totalMinor, total.currency));
  const unpaidAmounts = totals
    .filter(total => total.unpaidMinor > 0)
    .map(total => formatMoney(total.unpaidMinor, total.currency));
  const billCount = sumBy(totals, 'billCount');
  const paidCount = sumBy(totals, 'paidCount');
  const progressLabel =
    billCount > 0 ? t('paidCount', { paidCount, billCount }) : t('nothingDue');
  return (
    <Card className="gap-2">
      <View>
        <Text variant="secondary" tone="muted">
          {t('monthTotal', { month: formatMonth(month, 'long') })}
        </Text>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {mainTotal}
        </Text>
        {otherTotals.length > 0 && (
          <Text weight="semibold" isNumeric>{`+ ${otherTotals.join(
            ' + ',
          )}`}</Text>
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="label">{progressLabel}</Text>
        {unpaidAmounts.length > 0 && (
          <Text variant="secondary" tone="muted" isNumeric>
            {t('leftToPay', { amount: unpaidAmounts.join(' + ') })}
          </Text>
        )}
      </View>
      {billCount > 0 && (
        <ProgressBar
          percent={(paidCount * 100) / billCount}
          color={CATEGORY_COLORS.finance}
          label={progressLabel}
        />
      )}
    </Card>
  );
}
