import ChevronDown from 'lucide-react-native/icons/chevron-down';
import React, { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getCurrencyName } from '@/features/rates/currencies';
import { CurrencyFlag, CurrencySheet } from '@/features/rates/CurrencyPicker';
import { useLanguage } from '@/i18n/translations';
import { useTranslate } from './locales';

interface CurrencyCardProps {
  side: 'from' | 'to';
  currency: string;
  currencies: string[];
  onChange(currency: string): void;
  /** The amount. */
  children: React.ReactNode;
}

export function CurrencyCard({
  side,
  currency,
  currencies,
  onChange,
  children,
}: CurrencyCardProps): React.JSX.Element {
  const t = useTranslate();
  const name = getCurrencyName(currency, useLanguage());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="min-h-[96px] flex-row items-center gap-2 rounded-card bg-card px-4">
      <Pressable
        role="button"
        aria-label={t('currencyButton', { side: t(side), name })}
        onPress={() => setIsOpen(true)}
        className="max-w-[46%] flex-row items-center gap-3 py-3 active:opacity-60"
      >
        <CurrencyFlag currency={currency} />
        <View className="shrink">
          <View className="flex-row items-center gap-1">
            <Text variant="header" maxFontSizeMultiplier={1.4}>
              {currency}
            </Text>
            <Icon icon={ChevronDown} size={16} tone="foreground" />
          </View>
          <Text
            variant="secondary"
            tone="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {name}
          </Text>
        </View>
      </Pressable>
      <View className="flex-1">{children}</View>
      {isOpen && (
        <CurrencySheet
          title={t(side)}
          currencies={currencies}
          value={currency}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
