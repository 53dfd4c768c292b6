import React from 'react';
import { FormChoice } from '@/components/FormChoices';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { AttachmentField } from '@/templates/ai/AttachmentField';
import { PromptField } from '@/templates/ai/PromptField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import { useTranslate } from './locales';
import { presenter } from './presenter';

const PLATFORM_NAMES = {
  instagram: 'Instagram',
  tiktok: 'TikTok',
  x: 'X',
  linkedin: 'LinkedIn',
  threads: 'Threads',
};

export function CaptionGeneratorScreen(): React.JSX.Element {
  const t = useTranslate();
  const form = useAiForm('caption-generator', {
    topic: '',
    platform: 'instagram',
    tone: 'casual',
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
        name="platform"
        label={t('platform')}
        values={['instagram', 'tiktok', 'x', 'linkedin', 'threads']}
        getLabel={value => PLATFORM_NAMES[value]}
      />
      <FormChoice
        control={control}
        name="tone"
        label={t('tone')}
        values={['casual', 'funny', 'inspiring', 'professional']}
        getLabel={value => t(`tones.${value}`)}
      />
      <AttachmentField
        kind="photo"
        value={form.attachment}
        onChange={form.setAttachment}
      />
    </AiToolScreen>
  );
}
