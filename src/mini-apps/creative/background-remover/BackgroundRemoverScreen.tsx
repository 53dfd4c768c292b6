import React from 'react';
import { Image } from 'react-native';
import { FormChoice } from '@/components/FormChoices';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { AttachmentField } from '@/templates/ai/AttachmentField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import { useTranslate } from './locales';
import { presenter } from './presenter';

const BACKGROUND_NAMES = {
  transparent: 'transparent',
  '#FFFFFF': 'white',
  '#111114': 'black',
  '#CFE4FF': 'blue',
  '#D5F2DE': 'green',
  '#FFDDE6': 'pink',
} as const;

export function BackgroundRemoverScreen(): React.JSX.Element {
  const t = useTranslate();
  const form = useAiForm('background-remover', { background: 'transparent' });
  const getLabel = (value: string): string =>
    t(
      `backgrounds.${BACKGROUND_NAMES[value as keyof typeof BACKGROUND_NAMES]}`,
    );
  return (
    <AiToolScreen
      form={form}
      presenter={presenter}
      description={t('description')}
      submitLabel={t('remove')}
      canSubmit={!!form.attachment}
    >
      <AttachmentField
        kind="photo"
        value={form.attachment}
        onChange={form.setAttachment}
      />
      {form.attachment && (
        <Image
          source={{ uri: form.attachment.uri }}
          accessibilityLabel={t('before')}
          resizeMode="contain"
          className="h-[260px] w-full rounded-card bg-card"
        />
      )}
      <FormChoice
        control={form.control}
        name="background"
        label={t('background')}
        values={Object.keys(BACKGROUND_NAMES)}
        getLabel={getLabel}
      />
    </AiToolScreen>
  );
}
