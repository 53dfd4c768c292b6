import React from 'react';
import type { AiResult } from '@/api/types';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { ComparisonSlider } from './ComparisonSlider';
import { translate, useTranslate } from './locales';

type Result = AiResult<'background-remover'>;

function CutoutView({
  result,
  file,
  attachment,
}: ResultViewProps<Result>): React.JSX.Element {
  const t = useTranslate();
  return (
    <>
      <ComparisonSlider
        beforeUri={attachment?.uri}
        afterUri={file!.uri}
        aspectRatio={result.width / result.height}
      />
      <Text variant="secondary" tone="muted" className="text-center">
        {t('details', { width: result.width, height: result.height })}
      </Text>
    </>
  );
}

export const presenter: ResultPresenter<Result> = {
  View: CutoutView,
  summarize: () => ({ title: translate('after'), text: '' }),
};
