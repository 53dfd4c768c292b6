import React from 'react';
import { FormChoice } from '@/components/FormChoices';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { PromptField } from '@/templates/ai/PromptField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import { useTranslate } from './locales';
import { presenter } from './presenter';

export function ImageGeneratorScreen(): React.JSX.Element {
  const t = useTranslate();
  const form = useAiForm('image-generator', {
    prompt: '',
    style: 'photo',
    shape: 'square',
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
        name="prompt"
        label={t('prompt')}
        placeholder={t('promptPlaceholder')}
        maxLength={1000}
        multiline
      />
      <FormChoice
        control={control}
        name="style"
        label={t('style')}
        values={['photo', 'illustration', 'watercolor', 'render', 'sketch']}
        getLabel={value => t(`styles.${value}`)}
      />
      <FormChoice
        control={control}
        name="shape"
        label={t('shape')}
        values={['square', 'portrait', 'landscape']}
        getLabel={value => t(`shapes.${value}`)}
      />
    </AiToolScreen>
  );
}
