import React from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { useLedger } from '../ledger-context';
import { useTranslate } from '../locales';

interface ExpenseAmountProps {
  amountMinor: number;
  currency: string;
  /** Null while the rate is missing; omitted for an entry that is not stored. */
  ledgerAmountMinor?: number | null;
}

export function ExpenseAmount({
  amountMinor,
  currency,
  ledgerAmountMinor,
}: ExpenseAmountProps): React.JSX.Element {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const ledger = useLedger();
  const isCredit = amountMinor < 0;
  return (
    <View className="items-end">
      <Text
        weight="semibold"
        tone={isCredit ? 'success' : 'foreground'}
        isNumeric
      >
        {(isCredit ? '+' : '') + formatMoney(Math.abs(amountMinor), currency)}
      </Text>
      {currency !== ledger.currency && ledgerAmountMinor !== undefined && (
        <Text
          variant="secondary"
          tone={ledgerAmountMinor === null ? 'warning' : 'muted'}
          isNumeric
        >
          {ledgerAmountMinor === null
            ? t('noRateYet')
            : formatMoney(Math.abs(ledgerAmountMinor), ledger.currency)}
        </Text>
      )}
    </View>
  );
}
