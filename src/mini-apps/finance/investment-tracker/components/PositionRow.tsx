import React from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { formatDecimal } from '@/lib/decimal';
import { formatAge, formatGain, formatPrice } from '../format';
import { useTranslate } from '../locales';
import type { Position } from '../valuation';

interface PositionRowProps {
  position: Position;
  now: number;
  onPress(): void;
  onDelete(): void;
}

export function PositionRow({
  position,
  now,
  ...handlers
}: PositionRowProps): React.JSX.Element {
  const t = useTranslate();
  const { locale, formatMoney } = useFormatters();
  const {
    symbol,
    quantity,
    currency,
    lastPrice,
    priceCurrency,
    priceAt,
    valuation,
  } = position;
  return (
    <SwipeToDeleteRow
      leading={<Avatar name={symbol} />}
      title={`${symbol} × ${formatDecimal(quantity, locale)}`}
      subtitle={
        lastPrice
          ? `${formatPrice(lastPrice, priceCurrency!)} · ${formatAge(
              now - priceAt!,
            )}`
          : t('noPrice')
      }
      subtitleTone={lastPrice ? 'muted' : 'warning'}
      trailing={
        valuation ? (
          <View className="items-end">
            <Text weight="semibold" isNumeric>
              {formatMoney(valuation.valueMinor, currency)}
            </Text>
            <Text
              variant="secondary"
              tone={valuation.gainMinor < 0 ? 'danger' : 'success'}
              isNumeric
            >
              {formatGain(valuation.gainMinor, currency)}
            </Text>
          </View>
        ) : (
          lastPrice && t('noRate')
        )
      }
      {...handlers}
    />
  );
}
