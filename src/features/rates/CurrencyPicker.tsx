import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import React, { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { type SelectOption, SelectSheet } from '@/components/SelectSheet';
import { Text } from '@/components/Text';
import { useLanguage } from '@/i18n/translations';
import { CURRENCIES, getCurrencyFlag, getCurrencyName } from './currencies';
import { useTranslate } from './locales';

interface CurrencyFlagProps {
  currency: string;
}

export function CurrencyFlag({
  currency,
}: CurrencyFlagProps): React.JSX.Element {
  const flag = getCurrencyFlag(currency);
  return (
    <View aria-hidden className="w-9 items-center">
      {flag ? (
        <Text variant="title" weight="regular" allowFontScaling={false}>
          {flag}
        </Text>
      ) : (
        <Icon icon={Globe} size={26} />
      )}
    </View>
  );
}

export function useCurrencyOptions(
  currencies = CURRENCIES,
): SelectOption<string>[] {
  const language = useLanguage();
  return currencies.map(currency => ({
    value: currency,
    label: currency,
    subtitle: getCurrencyName(currency, language),
    keywords: getCurrencyName(currency, 'en'),
    leading: <CurrencyFlag currency={currency} />,
  }));
}

interface CurrencySheetProps {
  title?: string;
  /** All currencies when omitted. */
  currencies?: string[];
  value: string | string[];
  onSelect(currency: string): void;
  onClose(): void;
}

export function CurrencySheet({
  title,
  currencies,
  ...props
}: CurrencySheetProps): React.JSX.Element {
  const t = useTranslate();
  return (
    <SelectSheet
      title={title ?? t('currency')}
      options={useCurrencyOptions(currencies)}
      {...props}
    />
  );
}

interface CurrencyButtonProps {
  value: string;
  onChange(currency: string): void;
}

/** A pill with the currency's code, which opens a CurrencySheet. */
export function CurrencyButton({
  value,
  onChange,
}: CurrencyButtonProps): React.JSX.Element {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('currencyValue', { currency: value })}
        onPress={() => setIsOpen(true)}
        className="py-1 active:opacity-60"
      >
        <View className="min-h-[36px] flex-row items-center gap-1 rounded-full bg-card pl-4 pr-3">
          <Text variant="label">{value}</Text>
          <Icon icon={ChevronDown} size={16} tone="foreground" />
        </View>
      </Pressable>
      {isOpen && (
        <CurrencySheet
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
