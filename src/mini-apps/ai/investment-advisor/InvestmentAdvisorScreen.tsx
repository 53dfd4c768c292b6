import React from 'react';
import type { AiInput } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { FormChoice, FormStepperRow } from '@/components/FormChoices';
import { FormTextField } from '@/components/TextField';
import { useFormatters } from '@/i18n/translations';
import { parseAmount } from '@/lib/money';
import { useServices } from '@/services/services-context';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { PromptField } from '@/templates/ai/PromptField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import { validateAmount } from '@/templates/tracker/AmountField';
import { useTranslate } from './locales';
import { presenter } from './presenter';

interface Values
  extends Required<
    Pick<AiInput<'investment-advisor'>, 'goal' | 'horizonYears' | 'risk'>
  > {
  initial: string;
  monthly: string;
}

export function InvestmentAdvisorScreen(): React.JSX.Element {
  const t = useTranslate();
  const { locale } = useFormatters();
  const currency = useServices().localization.getCurrency();
  const form = useAiForm<'investment-advisor', Values>(
    'investment-advisor',
    { goal: '', horizonYears: 10, risk: 'medium', initial: '', monthly: '' },
    ({ initial, monthly, ...values }) => ({
      ...values,
      currency,
      initialMinor: parseAmount(initial, currency, locale) ?? 0,
      monthlyMinor: parseAmount(monthly, currency, locale) ?? 0,
    }),
  );
  const { control } = form;
  const amountRules = {
    validate: (text: string) =>
      /^[\s0]*$/.test(text) || validateAmount(text, currency),
  };
  return (
    <AiToolScreen
      form={form}
      presenter={presenter}
      description={t('description')}
    >
      <PromptField
        control={control}
        name="goal"
        label={t('goal')}
        placeholder={t('goalPlaceholder')}
        maxLength={500}
      />
      <RowGroup>
        <FormStepperRow
          control={control}
          name="horizonYears"
          label={t('horizon')}
          min={1}
          max={40}
        />
      </RowGroup>
      <FormChoice
        control={control}
        name="risk"
        label={t('risk')}
        values={['low', 'medium', 'high']}
        getLabel={value => t(`risks.${value}`)}
      />
      <FormTextField
        control={control}
        name="initial"
        rules={amountRules}
        label={t('initial', { currency })}
        placeholder="0"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="monthly"
        rules={amountRules}
        label={t('monthly', { currency })}
        placeholder="0"
        inputMode="decimal"
      />
    </AiToolScreen>
  );
}
