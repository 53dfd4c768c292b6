import React from 'react';
import { FormChoice } from '@/components/FormChoices';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { PromptField } from '@/templates/ai/PromptField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import { useTranslate } from './locales';
import { presenter } from './presenter';

export function LogoMakerScreen(): React.JSX.Element {
  const t = useTranslate();
  const form = useAiForm('logo-maker', {
    brandName: '',
    description: '',
    style: 'minimal',
    shape: 'symbol',
    color: 'blue',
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
        name="brandName"
        label={t('brandName')}
        maxLength={60}
      />
      <PromptField
        control={control}
        name="description"
        label={t('business')}
        placeholder={t('businessPlaceholder')}
        maxLength={500}
        isOptional
      />
      <FormChoice
        control={control}
        name="shape"
        label={t('shape')}
        values={['symbol', 'wordmark', 'emblem']}
        getLabel={value => t(`shapes.${value}`)}
      />
      <FormChoice
        control={control}
        name="style"
        label={t('style')}
        values={['minimal', 'playful', 'elegant', 'bold', 'vintage']}
        getLabel={value => t(`styles.${value}`)}
      />
      <FormChoice
        control={control}
        name="color"
        label={t('color')}
        values={['blue', 'green', 'red', 'orange', 'purple', 'black']}
        getLabel={value => t(`colors.${value}`)}
      />
    </AiToolScreen>
  );
}
