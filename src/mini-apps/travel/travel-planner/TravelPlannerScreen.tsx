import React from 'react';
import { Controller } from 'react-hook-form';
import { RowGroup } from '@/components/Card';
import { DateRow } from '@/components/DateTimeRows';
import { FormChoice, FormStepperRow } from '@/components/FormChoices';
import { addDays } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { PromptField } from '@/templates/ai/PromptField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import { useTranslate } from './locales';
import { presenter } from './presenter';

export function TravelPlannerScreen(): React.JSX.Element {
  const t = useTranslate();
  const startDate = addDays(useToday(), 14);
  const currency = useServices().localization.getCurrency();
  const form = useAiForm('travel-planner', {
    destination: '',
    startDate,
    dayCount: 3,
    travelerCount: 2,
    budget: 'moderate',
    interests: '',
    currency,
  });
  const { control } = form;
  return (
    <AiToolScreen
      form={form}
      presenter={presenter}
      description={t('description')}
    >
      <PromptField
        control={control}
        name="destination"
        label={t('destination')}
        placeholder={t('destinationPlaceholder')}
        maxLength={200}
      />
      <RowGroup>
        <Controller
          control={control}
          name="startDate"
          render={({ field }) => (
            <DateRow
              label={t('startDate')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormStepperRow
          control={control}
          name="dayCount"
          label={t('days')}
          min={1}
          max={10}
        />
        <FormStepperRow
          control={control}
          name="travelerCount"
          label={t('travelers')}
          min={1}
          max={12}
        />
      </RowGroup>
      <FormChoice
        control={control}
        name="budget"
        label={t('budget')}
        values={['low', 'moderate', 'high']}
        getLabel={value => t(`budgets.${value}`)}
      />
      <PromptField
        control={control}
        name="interests"
        label={t('interests')}
        placeholder={t('interestsPlaceholder')}
        maxLength={500}
        isOptional
      />
    </AiToolScreen>
  );
}
