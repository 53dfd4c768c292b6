import React from 'react';
import { RowGroup } from '@/components/Card';
import { FormChoice, FormStepperRow } from '@/components/FormChoices';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { PromptField } from '@/templates/ai/PromptField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import { useTranslate } from './locales';
import { presenter } from './presenter';

export function WorkoutPlannerScreen(): React.JSX.Element {
  const t = useTranslate();
  const form = useAiForm('workout-planner', {
    goal: 'strength',
    level: 'beginner',
    equipment: 'none',
    daysPerWeek: 3,
    sessionMinutes: 45,
    limitations: '',
  });
  const { control } = form;
  return (
    <AiToolScreen
      form={form}
      presenter={presenter}
      description={t('description')}
    >
      <FormChoice
        control={control}
        name="goal"
        label={t('goal')}
        values={['strength', 'muscle', 'endurance', 'mobility']}
        getLabel={value => t(`goals.${value}`)}
      />
      <FormChoice
        control={control}
        name="level"
        label={t('level')}
        values={['beginner', 'intermediate', 'advanced']}
        getLabel={value => t(`levels.${value}`)}
      />
      <FormChoice
        control={control}
        name="equipment"
        label={t('equipment')}
        values={['none', 'bands', 'dumbbells', 'gym']}
        getLabel={value => t(`equipments.${value}`)}
      />
      <RowGroup>
        <FormStepperRow
          control={control}
          name="daysPerWeek"
          label={t('daysPerWeek')}
          min={1}
          max={6}
        />
        <FormStepperRow
          control={control}
          name="sessionMinutes"
          label={t('minutes')}
          min={15}
          max={90}
          step={15}
        />
      </RowGroup>
      <PromptField
        control={control}
        name="limitations"
        label={t('limitations')}
        placeholder={t('limitationsPlaceholder')}
        maxLength={500}
        isOptional
      />
    </AiToolScreen>
  );
}
