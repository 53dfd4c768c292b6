import React from 'react';
import type { AiResult } from '@/api/types';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';

type Result = AiResult<'speech-to-text'>;

function TranscriptView({
  result,
  attachmentName,
}: ResultViewProps<Result>): React.JSX.Element {
  return (
    <Card className="gap-2">
      <Text variant="secondary" tone="muted">
        {attachmentName}
      </Text>
      <Text selectable>{result.transcript}</Text>
    </Card>
  );
}

export const presenter: ResultPresenter<Result> = {
  View: TranscriptView,
  summarize: ({ transcript }) => ({
    title: transcript.slice(0, 80),
    text: transcript,
  }),
};
