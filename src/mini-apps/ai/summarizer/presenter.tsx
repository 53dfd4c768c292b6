import React from 'react';
import type { AiResult } from '@/api/types';
import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { useTranslate } from './locales';

type Result = AiResult<'summarizer'>;

function SummaryView({
  result,
  attachmentName,
}: ResultViewProps<Result>): React.JSX.Element {
  const t = useTranslate();
  return (
    <>
      <Card className="gap-2">
        <Text variant="subtitle">{result.title}</Text>
        {!!attachmentName && (
          <Text variant="secondary" tone="muted">
            {attachmentName}
          </Text>
        )}
        <Text selectable>{result.summary}</Text>
      </Card>
      <Section title={t('keyPoints')}>
        <BulletList items={result.keyPoints} />
      </Section>
    </>
  );
}

export const presenter: ResultPresenter<Result> = {
  View: SummaryView,
  summarize: ({ title, summary, keyPoints }) => ({
    title,
    text: [
      title,
      summary,
      keyPoints.map(point => `- ${point}`).join('\n'),
    ].join('\n\n'),
  }),
};
