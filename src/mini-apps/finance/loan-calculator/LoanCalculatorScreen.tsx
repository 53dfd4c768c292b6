import React, { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { NumberRow } from '@/components/NumberRow';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { CurrencyButton } from '@/features/rates/CurrencyPicker';
import { useFormatters } from '@/i18n/translations';
import { parseAmount } from '@/lib/money';
import { useServices } from '@/services/services-context';
import {
  validateAmount,
  validateOptionalAmount,
} from '@/templates/tracker/AmountField';
import {
  type LoanValues,
  parseLoanValues,
  parseMonthCount,
  parseRate,
} from './loan-form';
import { LoanSummary } from './LoanSummary';
import { useTranslate } from './locales';
import type { LoanScreenProps } from './routes';

const TERM_UNITS = ['years', 'months'] as const;

export function LoanCalculatorScreen({
  navigation,
}: LoanScreenProps<'LoanCalculator'>): React.JSX.Element {
  const t = useTranslate();
  const { locale } = useFormatters();
  const { localization } = useServices();
  const { control, setValue, trigger, watch } = useForm<LoanValues>({
    mode: 'onChange',
    defaultValues: {
      currency: localization.getCurrency(),
      principal: '20000',
      rate: '6',
      term: '5',
      termUnit: 'years',
      extraMonthly: '',
      lumpSum: '',
      lumpSumMonth: '1',
    },
  });
  const values = watch();
  const { currency, term, termUnit, lumpSum } = values;
  const parsedValues = parseLoanValues(values, locale);
  const plan = parsedValues && { ...parsedValues, currency };
  const monthCount = parseMonthCount(term, termUnit, locale);
  const validateExtra = (text: string): string | true =>
    parseAmount(text, currency, locale) === 0 ||
    validateOptionalAmount(text, currency);

  // These fields decide whether others are valid.
  useEffect(() => {
    trigger();
  }, [currency, term, termUnit, lumpSum, trigger]);

  return (
    <MiniAppScreen
      footer={
        <Button
          label={t('showSchedule')}
          isDisabled={!plan}
          onPress={() => plan && navigation.navigate('LoanSchedule', plan)}
        />
      }
    >
      {plan ? (
        <LoanSummary plan={plan} />
      ) : (
        <Card className="min-h-[143px]">
          <Text variant="secondary" tone="muted">
            {t('monthlyPayment')}
          </Text>
          <Text variant="figure" tone="muted">
            –
          </Text>
          <Text tone="muted" className="mt-3">
            {t('incomplete')}
          </Text>
        </Card>
      )}
      <Section
        title={t('loan')}
        trailing={
          <CurrencyButton
            value={currency}
            onChange={newCurrency => setValue('currency', newCurrency)}
          />
        }
      >
        <RowGroup>
          <NumberRow
            control={control}
            name="principal"
            title={t('principal')}
            validate={text => validateAmount(text, currency)}
          />
          <NumberRow
            control={control}
            name="rate"
            title={t('rate')}
            hint={t('rateHint')}
            validate={text => !!parseRate(text) || t('rateInvalid')}
          />
          <View>
            <NumberRow
              control={control}
              name="term"
              title={t('term')}
              validate={text =>
                !!parseMonthCount(text, termUnit, locale) || t('termInvalid')
              }
            />
            <View className="px-4 pb-3">
              <SegmentedControl
                label={t('termUnit')}
                options={TERM_UNITS.map(value => ({
                  value,
                  label: t(`termUnits.${value}`),
                }))}
                value={termUnit}
                onChange={unit => setValue('termUnit', unit)}
              />
            </View>
          </View>
        </RowGroup>
      </Section>
      <Section title={t('extraPayments')}>
        <RowGroup>
          <NumberRow
            control={control}
            name="extraMonthly"
            title={t('extraMonthly')}
            placeholder={t('none')}
            validate={validateExtra}
          />
          <NumberRow
            control={control}
            name="lumpSum"
            title={t('lumpSum')}
            placeholder={t('none')}
            validate={validateExtra}
          />
          {lumpSum.trim() !== '' && (
            <NumberRow
              control={control}
              name="lumpSumMonth"
              title={t('lumpSumMonth')}
              validate={text =>
                !!parseMonthCount(
                  text,
                  'months',
                  locale,
                  monthCount ?? undefined,
                ) || t('lumpSumMonthInvalid')
              }
            />
          )}
        </RowGroup>
      </Section>
    </MiniAppScreen>
  );
}
