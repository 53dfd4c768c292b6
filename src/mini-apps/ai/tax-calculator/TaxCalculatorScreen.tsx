import React from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoice } from '@/components/FormChoices';
import { FormTextField } from '@/components/TextField';
import { useFormatters } from '@/i18n/translations';
import { parseAmount } from '@/lib/money';
import { AdviceBanner } from '@/templates/ai/AdviceBanner';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { useAiForm } from '@/templates/ai/use-ai-form';
import { validateAmount } from '@/templates/tracker/AmountField';
import {
  computeUkTax,
  computeUsTax,
  type FilingStatus,
  type TaxResult,
  UK_TAX_YEARS,
  type UkYear,
  US_TAX_YEARS,
  type UsYear,
} from './compute-tax';
import { translate, useTranslate } from './locales';
import { presenter } from './presenter';
import { listTaxLines, TaxBreakdown } from './TaxBreakdown';

interface Values {
  country: 'us' | 'uk';
  usYear: UsYear;
  ukYear: UkYear;
  status: FilingStatus;
  wages: string;
  spouseWages: string;
}

const STATUSES: FilingStatus[] = [
  'single',
  'married_filing_jointly',
  'married_filing_separately',
  'head_of_household',
];
const CURRENCIES = { us: 'USD', uk: 'GBP' };

function isJointReturn({ country, status }: Values): boolean {
  return country === 'us' && status === 'married_filing_jointly';
}

/** Returns null until every amount is a number. */
function computeTax(values: Values, locale: string): TaxResult | null {
  const currency = CURRENCIES[values.country];
  const wagesMinor = parseAmount(values.wages, currency, locale);
  const spouseWagesMinor = isJointReturn(values)
    ? parseAmount(values.spouseWages.trim() || '0', currency, locale)
    : 0;
  if (!wagesMinor || spouseWagesMinor === null) {
    return null;
  }
  return values.country === 'us'
    ? computeUsTax([wagesMinor, spouseWagesMinor], values.usYear, values.status)
    : computeUkTax(wagesMinor, values.ukYear);
}

function describeScope({ country, usYear, ukYear, status }: Values): string {
  return country === 'us'
    ? translate('usScope', {
        year: usYear,
        status: translate(`statuses.${status}`),
      })
    : translate('ukScope', { year: ukYear });
}

function describeCalculation(values: Values, tax: TaxResult): string {
  const lines = listTaxLines(tax).map(
    ({ label, detail, amount }) =>
      `${[label, detail].filter(Boolean).join(' ')}: ${amount}`,
  );
  return [...lines, '', describeScope(values)].join('\n');
}

export function TaxCalculatorScreen(): React.JSX.Element {
  const t = useTranslate();
  const { locale } = useFormatters();
  const defaultValues: Values = {
    country: locale.endsWith('-GB') ? 'uk' : 'us',
    usYear: US_TAX_YEARS.at(-1)!,
    ukYear: UK_TAX_YEARS.at(-1)!,
    status: 'single',
    wages: '',
    spouseWages: '',
  };
  const form = useAiForm<'tax-calculator', Values>(
    'tax-calculator',
    defaultValues,
    submitted => ({
      calculation: describeCalculation(
        submitted,
        computeTax(submitted, locale)!,
      ),
    }),
  );
  const { control } = form;
  const values = useWatch({ control }) as Values;
  const currency = CURRENCIES[values.country];
  const tax = computeTax(values, locale);

  return (
    <AiToolScreen form={form} presenter={presenter} submitLabel={t('explain')}>
      <FormChoice
        control={control}
        name="country"
        label={t('country')}
        values={['us', 'uk']}
        getLabel={value => t(`countries.${value}`)}
      />
      {values.country === 'us' ? (
        <>
          <FormChoice
            control={control}
            name="usYear"
            label={t('year')}
            values={US_TAX_YEARS}
            getLabel={String}
          />
          <FormChoice
            control={control}
            name="status"
            label={t('status')}
            values={STATUSES}
            getLabel={value => t(`statuses.${value}`)}
          />
        </>
      ) : (
        <FormChoice
          control={control}
          name="ukYear"
          label={t('year')}
          values={UK_TAX_YEARS}
          getLabel={String}
        />
      )}
      <FormTextField
        control={control}
        name="wages"
        rules={{ validate: text => validateAmount(text, currency) }}
        label={t('wages', { currency })}
        placeholder="65000"
        inputMode="decimal"
      />
      {isJointReturn(values) && (
        <FormTextField
          control={control}
          name="spouseWages"
          rules={{
            validate: text =>
              /^[\s0]*$/.test(text) || validateAmount(text, currency),
          }}
          label={t('spouseWages')}
          placeholder="0"
          inputMode="decimal"
        />
      )}
      {tax && <TaxBreakdown tax={tax} />}
      <AdviceBanner detail={describeScope(values)} />
    </AiToolScreen>
  );
}
