import React, { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { AiResult } from '@/api/types';
import { FormTextField } from '@/components/TextField';
import { useOnOpen } from '@/features/catalog/catalog-context';
import { AiToolScreen, type ResultSummary } from '@/templates/ai/AiToolScreen';
import { AttachmentField } from '@/templates/ai/AttachmentField';
import { formatAdviceNotice } from '@/templates/ai/AdviceBanner';
import { useAiTool } from '@/templates/ai/use-ai-tool';
import { ContractResultView } from './ContractResultView';
import { translate, useTranslate } from './locales';

function summarizeReview({
  title,
  summary,
  clauses,
}: AiResult<'contract-analyzer'>): ResultSummary {
  const clauseTexts = clauses.map(
    clause =>
      `${clause.title} (${translate(`risks.${clause.risk}`)})\n“${
        clause.quote
      }”\n${clause.explanation}`,
  );
  return {
    title,
    text: [
      title,
      summary,
      ...clauseTexts,
      formatAdviceNotice(translate('advice')),
    ].join('\n\n'),
  };
}

export function ContractAnalyzerScreen(): React.JSX.Element {
  const t = useTranslate();
  const tool = useAiTool('contract-analyzer');
  const { control, handleSubmit } = useForm({
    defaultValues: { text: '', role: '', concerns: '', ...tool.request?.input },
  });
  const [attachment, setAttachment] = useState(
    tool.request?.attachment ?? null,
  );

  useOnOpen(({ content }) => {
    if (content?.type === 'pdf') {
      tool.showForm();
      setAttachment(content.file);
    }
  });

  const submitForm = handleSubmit(input =>
    tool.generate({
      input: attachment ? { ...input, text: '' } : input,
      attachment,
    }),
  );

  return (
    <AiToolScreen
      tool={tool}
      description={t('description')}
      ResultView={ContractResultView}
      summarizeResult={summarizeReview}
      onSubmit={submitForm}
    >
      <AttachmentField value={attachment} onChange={setAttachment} />
      {!attachment && (
        <FormTextField
          control={control}
          name="text"
          rules={{
            validate: text => text.trim() !== '' || t('textRequired'),
            maxLength: { value: 200_000, message: t('textTooLong') },
          }}
          label={t('text')}
          multiline
        />
      )}
      <FormTextField
        control={control}
        name="role"
        label={t('role')}
        placeholder={t('rolePlaceholder')}
        maxLength={100}
      />
      <FormTextField
        control={control}
        name="concerns"
        label={t('concerns')}
        placeholder={t('concernsPlaceholder')}
        maxLength={1000}
      />
    </AiToolScreen>
  );
}
