import React from 'react';
import { FormChoice } from '@/components/FormChoices';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { AttachmentField } from '@/templates/ai/AttachmentField';
import { PromptField } from '@/templates/ai/PromptField';
import { preferAttachment, useAiForm } from '@/templates/ai/use-ai-form';
import { useTranslate } from './locales';
import { presenter } from './presenter';

export function SummarizerScreen(): React.JSX.Element {
  const t = useTranslate();
  const form = useAiForm(
    'summarizer',
    { text: '', length: 'medium' },
    preferAttachment,
  );
  return (
    <AiToolScreen
      form={form}
      presenter={presenter}
      description={t('description')}
    >
      {!form.attachment && (
        <PromptField
          control={form.control}
          name="text"
          label={t('text')}
          placeholder={t('textPlaceholder')}
          maxLength={200_000}
          multiline
        />
      )}
      <AttachmentField value={form.attachment} onChange={form.setAttachment} />
      <FormChoice
        control={form.control}
        name="length"
        label={t('length')}
        values={['short', 'medium', 'long']}
        getLabel={value => t(`lengths.${value}`)}
      />
    </AiToolScreen>
  );
}
