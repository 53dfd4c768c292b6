import React from 'react';
import { View } from 'react-native';
import { Card, RowGroup } from '@/components/Card';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { getCurrentFormatters, useFormatters } from '@/i18n/translations';
import { CATEGORY_COLORS } from '@/theme/tokens';
import type { TaxResult } from './compute-tax';
import { translate, useTranslate } from './locales';

/** Returns the label and amount of each line of the calculation. */
export function listTaxLines(
  tax: TaxResult,
): { label: string; detail?: string; amount: string }[] {
  const { formatMoney, formatPercent } = getCurrentFormatters();
  const formatAmount = (amountMinor: number): string =>
    formatMoney(amountMinor, tax.currency);
  return [
    { label: translate('gross'), amount: formatAmount(tax.grossMinor) },
    { label: translate('taxFree'), amount: formatAmount(tax.deductionMinor) },
    ...tax.brackets.map(({ percent, incomeMinor, taxMinor }) => ({
      label: translate('bracket', { rate: formatPercent(percent) }),
      detail: translate('bracketDetail', { amount: formatAmount(incomeMinor) }),
      amount: formatAmount(taxMinor),
    })),
    { label: translate('incomeTax'), amount: formatAmount(tax.incomeTaxMinor) },
    ...tax.contributions.map(({ name, amountMinor }) => ({
      label: translate(`contributions.${name}`),
      amount: formatAmount(amountMinor),
    })),
    { label: translate('takeHome'), amount: formatAmount(tax.takeHomeMinor) },
  ];
}

interface TaxBreakdownProps {
  tax: TaxResult;
}

export function TaxBreakdown({ tax }: TaxBreakdownProps): React.JSX.Element {
  const t = useTranslate();
  const { formatMoney, formatPercent } = useFormatters();
  const keptPercent = (tax.takeHomeMinor * 100) / tax.grossMinor;
  const summary = t('summary', {
    monthly: formatMoney(Math.round(tax.takeHomeMinor / 12), tax.currency),
    rate: formatPercent(100 - keptPercent, 1),
  });
  return (
    <>
      <Card className="gap-2">
        <View>
          <Text variant="secondary" tone="muted">
            {t('takeHome')}
          </Text>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(tax.takeHomeMinor, tax.currency)}
          </Text>
        </View>
        <ProgressBar
          percent={keptPercent}
          color={CATEGORY_COLORS.finance}
          label={t('takeHome')}
        />
        <Text variant="secondary" tone="muted">
          {summary}
        </Text>
      </Card>
      <RowGroup>
        {listTaxLines(tax).map(({ label, detail, amount }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={detail}
            trailing={amount}
          />
        ))}
      </RowGroup>
    </>
  );
}
