import React from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '@/components/Field';
import { TextInput } from '@/components/TextInput';
import { translateCommon, useCommonTranslate } from '@/i18n/common';
import { getCurrentFormatters, useFormatters } from '@/i18n/translations';
import { formatAmountInput, parseAmount } from '@/lib/money';

/** A react-hook-form validator for a positive amount. */
export function validateAmount(text: string, currency: string): string | true {
  const { locale } = getCurrentFormatters();
  return (
    !!parseAmount(text, currency, locale) ||
    translateCommon('amountInvalid', {
      example: formatAmountInput(1250, currency, locale),
    })
  );
}

/** Like validateAmount, but blank text is valid. */
export function validateOptionalAmount(
  text: string,
  currency: string,
): string | true {
  return text.trim() === '' || validateAmount(text, currency);
}

interface AmountFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  currency: string;
  autoFocus?: boolean;
  /** Shown under the amount, such as the currency. */
  children?: React.ReactNode;
}

/** The large amount at the top of a form. Its value is the typed text; read it with `parseAmount`. */
export function AmountField<Values extends FieldValues>({
  control,
  name,
  currency,
  autoFocus,
  children,
}: AmountFieldProps<Values>): React.JSX.Element {
  const t = useCommonTranslate();
  const { formatMoney } = useFormatters();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: text => validateAmount(text, currency) },
  });
  return (
    <View className="items-center gap-1">
      <TextInput
        ref={field.ref}
        aria-label={t('amount')}
        value={field.value}
        onChangeText={field.onChange}
        placeholder={formatMoney(0, currency)}
        autoFocus={autoFocus}
        inputMode="decimal"
        maxLength={20}
        maxFontSizeMultiplier={1.2}
        className="min-h-[76px] w-full text-center text-[52px] font-bold"
      />
      {children}
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
