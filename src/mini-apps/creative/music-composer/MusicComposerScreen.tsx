import React from 'react';
import { RowGroup } from '@/components/Card';
import { FormChoice, FormStepperRow } from '@/components/FormChoices';
import { formatClockDuration } from '@/lib/duration';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { PromptField } from '@/templates/ai/PromptField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import { useTranslate } from './locales';
import { presenter } from './presenter';

export function MusicComposerScreen(): React.JSX.Element {
  const t = useTranslate();
  const form = useAiForm('music-composer', {
    mood: 'calm',
    tempoBpm: 90,
    durationSec: 30,
    description: '',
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
        name="mood"
        label={t('mood')}
        values={['calm', 'happy', 'melancholic', 'dramatic', 'dreamy']}
        getLabel={value => t(`moods.${value}`)}
      />
      <RowGroup>
        <FormStepperRow
          control={control}
          name="tempoBpm"
          label={t('tempo')}
          min={50}
          max={180}
          step={10}
          formatValue={tempo => t('bpm', { tempo })}
        />
        <FormStepperRow
          control={control}
          name="durationSec"
          label={t('length')}
          min={15}
          max={120}
          step={15}
          formatValue={formatClockDuration}
        />
      </RowGroup>
      <PromptField
        control={control}
        name="description"
        label={t('idea')}
        placeholder={t('ideaPlaceholder')}
        maxLength={500}
        isOptional
        multiline
      />
    </AiToolScreen>
  );
}
