import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import React, { useState } from 'react';
import { Pressable, View } from 'react-native';
import { FieldError } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import {
  convertAmount,
  convertDecimal,
  type RateCache,
  roundRate,
} from '@/features/rates/conversion';
import { CURRENCIES } from '@/features/rates/currencies';
import { useCopyText } from '@/features/send-to/use-copy-text';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { formatDecimal } from '@/lib/decimal';
import { formatAmountInput, parseAmount, toDecimalText } from '@/lib/money';
import { useServices } from '@/services/services-context';
import { type Preference, usePreference } from '@/store/preferences';
import { CurrencyCard } from './CurrencyCard';
import { useTranslate } from './locales';
import { PinnedSection } from './PinnedSection';

const PAIR: Preference<[string, string] | null> = {
  key: 'currency-converter.pair',
  defaultValue: null,
};
const MAX_LARGE_TEXT_LENGTH = 8;

interface ConverterProps {
  rates: RateCache;
  /** Shown under the rate. */
  dateLabel?: string;
}

export function Converter({
  rates,
  dateLabel,
}: ConverterProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { locale } = useFormatters();
  const { haptics, localization } = useServices();
  const copyText = useCopyText();
  const [pair, setPair] = usePreference(PAIR);
  const [amountText, setAmountText] = useState('1');
  const deviceCurrency = localization.getCurrency();
  const [from, to] = pair ?? [
    deviceCurrency,
    deviceCurrency === 'USD' ? 'EUR' : 'USD',
  ];
  const currencies = CURRENCIES.filter(
    currency => currency === rates.base || currency in rates.rates,
  );

  const amountMinor =
    amountText.trim() === '' ? 0 : parseAmount(amountText, from, locale);
  const convertTo = (currency: string): number | null => {
    const minorUnits =
      amountMinor === null
        ? null
        : convertAmount(amountMinor, from, currency, rates);
    return Number.isSafeInteger(minorUnits) ? minorUnits : null;
  };
  const resultMinor = convertTo(to);
  const resultText =
    resultMinor === null
      ? '–'
      : formatDecimal(toDecimalText(resultMinor, to), locale);
  const rate = convertDecimal(1, from, to, rates);

  const swapCurrencies = (): void => {
    haptics.playFeedback('selection');
    setPair([to, from]);
  };
  const selectTarget = (currency: string): void =>
    setPair([currency === from ? to : from, currency]);

  return (
    <>
      <View>
        <CurrencyCard
          side="from"
          currency={from}
          currencies={currencies}
          onChange={currency =>
            setPair([currency, currency === to ? from : to])
          }
        >
          <TextInput
            aria-label={tCommon('amount')}
            value={amountText}
            onChangeText={setAmountText}
            placeholder="0"
            inputMode="decimal"
            selectTextOnFocus
            maxLength={16}
            maxFontSizeMultiplier={1.2}
            className={`min-h-[64px] text-right font-bold ${
              amountText.length > MAX_LARGE_TEXT_LENGTH
                ? 'text-[18px]'
                : 'text-[34px]'
            }`}
          />
        </CurrencyCard>
        <View className="z-10 -my-[22px] self-center">
          <Pressable
            role="button"
            aria-label={t('swap')}
            onPress={swapCurrencies}
            className="h-[52px] w-[52px] items-center justify-center rounded-full border-4 border-background bg-primary active:opacity-70"
          >
            <Icon icon={ArrowUpDown} tone="white" />
          </Pressable>
        </View>
        <CurrencyCard
          side="to"
          currency={to}
          currencies={currencies}
          onChange={selectTarget}
        >
          <Pressable
            role="button"
            aria-label={t('result', { amount: `${resultText} ${to}` })}
            accessibilityHint={tCommon('copy')}
            disabled={resultMinor === null}
            onPress={() =>
              copyText(formatAmountInput(resultMinor!, to, locale))
            }
            className="min-h-[64px] justify-center active:opacity-60"
          >
            <Text
              variant={
                resultText.length > MAX_LARGE_TEXT_LENGTH ? 'header' : 'figure'
              }
              tone="link"
              isNumeric
              numberOfLines={1}
              adjustsFontSizeToFit
              className="text-right"
            >
              {resultText}
            </Text>
          </Pressable>
        </CurrencyCard>
      </View>
      {amountMinor === null && (
        <FieldError
          message={tCommon('amountInvalid', {
            example: formatAmountInput(1250, from, locale),
          })}
        />
      )}
      {rate ? (
        <Text
          variant="secondary"
          tone="muted"
          isNumeric
          className="text-center"
        >
          {[
            `1 ${from} = ${formatDecimal(roundRate(rate), locale)} ${to}`,
            dateLabel,
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      ) : (
        <FieldError message={t('noRate', { from, to })} />
      )}
      <PinnedSection
        currencies={currencies}
        convertTo={convertTo}
        onSelect={selectTarget}
      />
    </>
  );
}
