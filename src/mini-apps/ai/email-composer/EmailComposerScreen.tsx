import React from 'react';
import { FormChoice } from '@/components/FormChoices';
import { FormTextField } from '@/components/TextField';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { AttachmentField } from '@/templates/ai/AttachmentField';
import { PromptField } from '@/templates/ai/PromptField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import { useTranslate } from './locales';
import { presenter } from './presenter';

export function EmailComposerScreen(): React.JSX.Element {
  const t = useTranslate();
  const form = useAiForm('email-composer', {
    recipient: '',
    instructions: '',
    tone: 'friendly',
    length: 'medium',
  });
  const { control } = form;
  return (
    <AiToolScreen
      form={form}
      presenter={presenter}
      description={t('description')}
    >
      <FormTextField
        control={control}
        name="recipient"
        label={t('recipient')}
        placeholder={t('recipientPlaceholder')}
        maxLength={200}
      />
      <PromptField
        control={control}
        name="instructions"
        label={t('instructions')}
        placeholder={t('instructionsPlaceholder')}
        maxLength={4000}
        multiline
      />
      <FormChoice
        control={control}
        name="tone"
        label={t('tone')}
        values={['friendly', 'formal', 'direct', 'apologetic']}
        getLabel={value => t(`tones.${value}`)}
      />
      <FormChoice
        control={control}
        name="length"
        label={t('length')}
        values={['short', 'medium', 'long']}
        getLabel={value => t(`lengths.${value}`)}
      />
      <AttachmentField value={form.attachment} onChange={form.setAttachment} />
    </AiToolScreen>
  );
}
