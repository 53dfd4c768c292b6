import React from 'react';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { AttachmentField } from '@/templates/ai/AttachmentField';
import { PromptField } from '@/templates/ai/PromptField';
import { preferAttachment, useAiForm } from '@/templates/ai/use-ai-form';
import { useTranslate } from './locales';
import { presenter } from './presenter';

export function ContractAnalyzerScreen(): React.JSX.Element {
  const t = useTranslate();
  const form = useAiForm(
    'contract-analyzer',
    { text: '', role: '', concerns: '' },
    preferAttachment,
  );
  const { control } = form;
  return (
    <AiToolScreen
      form={form}
      presenter={presenter}
      description={t('description')}
    >
      <AttachmentField value={form.attachment} onChange={form.setAttachment} />
      {!form.attachment && (
        <PromptField
          control={control}
          name="text"
          label={t('text')}
          maxLength={200_000}
          multiline
        />
      )}
      <PromptField
        control={control}
        name="role"
        label={t('role')}
        placeholder={t('rolePlaceholder')}
        maxLength={100}
        isOptional
      />
      <PromptField
        control={control}
        name="concerns"
        label={t('concerns')}
        placeholder={t('concernsPlaceholder')}
        maxLength={1000}
        isOptional
      />
    </AiToolScreen>
  );
}
