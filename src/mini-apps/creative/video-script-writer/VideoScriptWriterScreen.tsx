import React from 'react';
import { RowGroup } from '@/components/Card';
import { FormChoice, FormStepperRow } from '@/components/FormChoices';
import { formatClockDuration } from '@/lib/duration';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { PromptField } from '@/templates/ai/PromptField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import { useTranslate } from './locales';
import { presenter } from './presenter';

export function VideoScriptWriterScreen(): React.JSX.Element {
  const t = useTranslate();
  const form = useAiForm('video-script-writer', {
    topic: '',
    format: 'short',
    tone: 'energetic',
    durationSec: 60,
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
        name="topic"
        label={t('topic')}
        placeholder={t('topicPlaceholder')}
        maxLength={2000}
        multiline
      />
      <FormChoice
        control={control}
        name="format"
        label={t('format')}
        values={['short', 'tutorial', 'advert', 'story']}
        getLabel={value => t(`formats.${value}`)}
      />
      <FormChoice
        control={control}
        name="tone"
        label={t('tone')}
        values={['energetic', 'calm', 'funny']}
        getLabel={value => t(`tones.${value}`)}
      />
      <RowGroup>
        <FormStepperRow
          control={control}
          name="durationSec"
          label={t('length')}
          min={15}
          max={300}
          step={15}
          formatValue={formatClockDuration}
        />
      </RowGroup>
    </AiToolScreen>
  );
}
