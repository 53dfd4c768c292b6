import React from 'react';
import { RowGroup } from '@/components/Card';
import { FormChoice, FormStepperRow } from '@/components/FormChoices';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { AttachmentField } from '@/templates/ai/AttachmentField';
import { PromptField } from '@/templates/ai/PromptField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import { useTranslate } from './locales';
import { presenter } from './presenter';

export function PresentationMakerScreen(): React.JSX.Element {
  const t = useTranslate();
  const form = useAiForm('presentation-maker', {
    topic: '',
    audience: '',
    slideCount: 8,
    theme: 'midnight',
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
      <PromptField
        control={control}
        name="audience"
        label={t('audience')}
        maxLength={200}
        isOptional
      />
      <RowGroup>
        <FormStepperRow
          control={control}
          name="slideCount"
          label={t('slides')}
          min={3}
          max={15}
        />
      </RowGroup>
      <FormChoice
        control={control}
        name="theme"
        label={t('theme')}
        values={['midnight', 'paper', 'forest', 'sand']}
        getLabel={value => t(`themes.${value}`)}
      />
      <AttachmentField value={form.attachment} onChange={form.setAttachment} />
    </AiToolScreen>
  );
}
