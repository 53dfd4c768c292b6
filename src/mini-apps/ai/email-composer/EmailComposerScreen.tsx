import React, { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { AiInput, AiResult } from '@/api/types';
import { ChipGroup } from '@/components/Chips';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { FormTextField } from '@/components/TextField';
import { AiToolScreen, type ResultSummary } from '@/templates/ai/AiToolScreen';
import { AttachmentField } from '@/templates/ai/AttachmentField';
import { useAiTool } from '@/templates/ai/use-ai-tool';
import { EmailResultView } from './EmailResultView';
import { useTranslate } from './locales';

const TONES = ['friendly', 'formal', 'direct', 'apologetic'] as const;
const LENGTHS = ['short', 'medium', 'long'] as const;
const DEFAULT_INPUT: Required<AiInput<'email-composer'>> = {
  recipient: '',
  instructions: '',
  tone: 'friendly',
  length: 'medium',
};

function summarizeEmail({
  subject,
  body,
}: AiResult<'email-composer'>): ResultSummary {
  return {
    title: subject || body.slice(0, 60),
    text: `${subject}\n\n${body}`.trim(),
  };
}

export function EmailComposerScreen(): React.JSX.Element {
  const t = useTranslate();
  const tool = useAiTool('email-composer');
  const { control, handleSubmit } = useForm({
    defaultValues: { ...DEFAULT_INPUT, ...tool.request?.input },
  });
  const [attachment, setAttachment] = useState(
    tool.request?.attachment ?? null,
  );

  return (
    <AiToolScreen
      tool={tool}
      description={t('description')}
      ResultView={EmailResultView}
      summarizeResult={summarizeEmail}
      onSubmit={handleSubmit(input => tool.generate({ input, attachment }))}
    >
      <FormTextField
        control={control}
        name="recipient"
        label={t('recipient')}
        placeholder={t('recipientPlaceholder')}
        maxLength={200}
      />
      <FormTextField
        control={control}
        name="instructions"
        rules={{
          validate: text => text.trim() !== '' || t('instructionsRequired'),
          maxLength: { value: 4000, message: t('instructionsTooLong') },
        }}
        label={t('instructions')}
        placeholder={t('instructionsPlaceholder')}
        multiline
      />
      <Field label={t('tone')}>
        <Controller
          control={control}
          name="tone"
          render={({ field }) => (
            <ChipGroup
              label={t('tone')}
              options={TONES.map(value => ({
                value,
                label: t(`tones.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <Field label={t('length')}>
        <Controller
          control={control}
          name="length"
          render={({ field }) => (
            <SegmentedControl
              label={t('length')}
              options={LENGTHS.map(value => ({
                value,
                label: t(`lengths.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <AttachmentField value={attachment} onChange={setAttachment} />
    </AiToolScreen>
  );
}
