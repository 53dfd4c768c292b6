import React from 'react';
import type { AiInput } from '@/api/types';
import { FormChoice } from '@/components/FormChoices';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { PromptField } from '@/templates/ai/PromptField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import {
  CareerStack,
  type CareerToolProps,
} from '@/templates/career/CareerStack';
import { presenter } from '@/templates/career/presenter';
import { useTranslate } from './locales';

type Values = Required<Omit<AiInput<'cover-letter-writer'>, 'profile'>>;

function CoverLetterTool({
  profile,
  profileCard,
}: CareerToolProps): React.JSX.Element {
  const t = useTranslate();
  const form = useAiForm<'cover-letter-writer', Values>(
    'cover-letter-writer',
    { jobPosting: '', tone: 'professional' },
    values => ({ ...values, profile }),
  );
  return (
    <AiToolScreen
      form={form}
      presenter={presenter}
      description={t('description')}
    >
      {profileCard}
      <PromptField
        control={form.control}
        name="jobPosting"
        label={t('jobPosting')}
        placeholder={t('jobPostingPlaceholder')}
        maxLength={12_000}
        multiline
      />
      <FormChoice
        control={form.control}
        name="tone"
        label={t('tone')}
        values={['professional', 'warm', 'confident']}
        getLabel={value => t(`tones.${value}`)}
      />
    </AiToolScreen>
  );
}

export function CoverLetterWriterScreen(): React.JSX.Element {
  return <CareerStack Tool={CoverLetterTool} />;
}
