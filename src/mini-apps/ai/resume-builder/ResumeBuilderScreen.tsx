import React from 'react';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { PromptField } from '@/templates/ai/PromptField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import {
  CareerStack,
  type CareerToolProps,
} from '@/templates/career/CareerStack';
import { presenter } from '@/templates/career/presenter';
import { useTranslate } from './locales';

function ResumeTool({
  profile,
  profileCard,
}: CareerToolProps): React.JSX.Element {
  const t = useTranslate();
  const form = useAiForm<'resume-builder', { jobPosting: string }>(
    'resume-builder',
    { jobPosting: '' },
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
        isOptional
        multiline
      />
    </AiToolScreen>
  );
}

export function ResumeBuilderScreen(): React.JSX.Element {
  return <CareerStack Tool={ResumeTool} />;
}
