import Big from 'big.js';
import pick from 'lodash-es/pick';
import React from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { RowGroup } from '@/components/Card';
import { NumberRow } from '@/components/NumberRow';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectRow } from '@/components/SelectSheet';
import { SwitchRow } from '@/components/SwitchRow';
import { FormTextField } from '@/components/TextField';
import { useCurrencyOptions } from '@/features/rates/CurrencyPicker';
import { useFormatters } from '@/i18n/translations';
import { formatDecimalInput, parseDecimal } from '@/lib/decimal';
import { formatAmountInput, parseAmount } from '@/lib/money';
import { useServices } from '@/services/services-context';
import { validateAmount } from '@/templates/tracker/AmountField';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { investmentApi } from '../api';
import { formatPrice } from '../format';
import { useDeleteHolding } from '../hooks/use-delete-holding';
import { useTranslate } from '../locales';
import { getQuoteSymbol } from '../repository';
import type { InvestmentScreenProps } from '../routes';
import { holdings } from '../schema';

const SYMBOL_PATTERN = /^[\p{L}\d^][\p{L}\d .:/^=&_-]*$/u;
const EXAMPLE_SYMBOLS = { stock: 'AAPL', crypto: 'BTC' };
const NO_PRICE = {
  lastPrice: null,
  priceCurrency: null,
  priceAt: null,
  priceCheckedAt: null,
};

function parsePositiveDecimal(text: string, locale: string): string | null {
  const decimal = parseDecimal(text, locale);
  return decimal && Big(decimal).gt(0) ? Big(decimal).toFixed() : null;
}

export function HoldingFormScreen({
  route,
}: InvestmentScreenProps<'HoldingForm'>): React.JSX.Element {
  const { holding } = route.params;
  const t = useTranslate();
  const { locale } = useFormatters();
  const { clock, cryptography, localization } = useServices();
  const currencyOptions = useCurrencyOptions();
  const deleteHolding = useDeleteHolding();
  const [saveHolding] = investmentApi.useSaveHoldingMutation();
  const defaultValues = {
    kind: holding?.kind ?? 'stock',
    symbol: holding?.symbol ?? '',
    quantity: formatDecimalInput(holding?.quantity ?? '', locale),
    costBasis: holding
      ? formatAmountInput(holding.costBasisMinor, holding.currency, locale)
      : '',
    currency: holding?.currency ?? localization.getCurrency(),
    hasLivePrice: holding?.hasLivePrice ?? true,
    price: '',
  };
  const form = useForm({ defaultValues });
  const { control } = form;
  const { field: kindField } = useController({ control, name: 'kind' });
  const { field: currencyField } = useController({ control, name: 'currency' });
  const currency = currencyField.value;
  const exampleSymbol = EXAMPLE_SYMBOLS[kindField.value];
  const validateNumber = (text: string): string | true =>
    !!parsePositiveDecimal(text, locale) || t('numberInvalid');

  const saveValues = (values: typeof defaultValues): Promise<unknown> => {
    const asset = {
      symbol: values.symbol.trim().toUpperCase(),
      kind: values.kind,
    };
    const typedPrice = parsePositiveDecimal(values.price, locale);
    const isSameAsset =
      holding && getQuoteSymbol(holding) === getQuoteSymbol(asset);
    return saveHolding({
      id: holding?.id ?? cryptography.generateUuid(),
      ...asset,
      quantity: parsePositiveDecimal(values.quantity, locale)!,
      costBasisMinor: parseAmount(values.costBasis, currency, locale)!,
      currency,
      hasLivePrice: values.hasLivePrice,
      ...NO_PRICE,
      ...(isSameAsset &&
        pick(holding, 'lastPrice', 'priceCurrency', 'priceAt')),
      ...(typedPrice && {
        lastPrice: typedPrice,
        priceCurrency: currency,
        priceAt: clock.getNow().getTime(),
      }),
    }).unwrap();
  };

  return (
    <FormScreen
      title={t(holding ? 'editHolding' : 'newHolding')}
      form={form}
      onSave={saveValues}
      onDelete={holding && (() => deleteHolding(holding))}
    >
      <SegmentedControl
        label={t('kind')}
        options={holdings.kind.enumValues.map(value => ({
          value,
          label: t(`kinds.${value}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField
        control={control}
        name="symbol"
        label={t('symbol')}
        placeholder={exampleSymbol}
        autoFocus={!holding}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={24}
        rules={{
          validate: symbol =>
            SYMBOL_PATTERN.test(symbol.trim()) ||
            t('symbolInvalid', { example: exampleSymbol }),
        }}
      />
      <RowGroup>
        <NumberRow
          control={control}
          name="quantity"
          title={t('quantity')}
          placeholder="0"
          validate={validateNumber}
        />
        <NumberRow
          control={control}
          name="costBasis"
          title={t('costBasis')}
          hint={t('costBasisHint')}
          placeholder={formatAmountInput(0, currency, locale)}
          // A gift or an airdrop costs nothing.
          validate={text =>
            parseAmount(text, currency, locale) === 0 ||
            validateAmount(text, currency)
          }
        />
        <SelectRow
          label={t('currency')}
          options={currencyOptions}
          value={currency}
          onChange={currencyField.onChange}
        />
      </RowGroup>
      <Section
        title={t('price')}
        trailing={
          holding?.lastPrice &&
          t('lastPrice', {
            price: formatPrice(holding.lastPrice, holding.priceCurrency!),
          })
        }
      >
        <RowGroup>
          <Controller
            control={control}
            name="hasLivePrice"
            render={({ field }) => (
              <SwitchRow
                title={t('livePrice')}
                subtitle={t('livePriceHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <NumberRow
            control={control}
            name="price"
            title={t('typedPrice', { currency })}
            hint={t('typedPriceHint')}
            placeholder={t('optional')}
            validate={text => text.trim() === '' || validateNumber(text)}
          />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
