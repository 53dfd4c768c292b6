import React from 'react';
import type { AiResult } from '@/api/types';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { PictureCard } from '@/templates/ai/PictureCard';

type Result = AiResult<'image-generator'>;

function GeneratedImageView({
  result,
  file,
}: ResultViewProps<Result>): React.JSX.Element {
  return (
    <>
      <PictureCard file={file!} picture={result} />
      <Text tone="muted" selectable className="px-1">
        {result.title}
      </Text>
    </>
  );
}

export const presenter: ResultPresenter<Result> = {
  View: GeneratedImageView,
  summarize: ({ title }) => ({ title, text: title }),
};
