import React from 'react';
import type { AiResult } from '@/api/types';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { AdviceBanner, formatAdviceNotice } from '@/templates/ai/AdviceBanner';
import { translate, useTranslate } from './locales';

type Result = AiResult<'tax-calculator'>;

function ExplanationView({
  result,
}: ResultViewProps<Result>): React.JSX.Element {
  const t = useTranslate();
  return (
    <>
      <AdviceBanner detail={t('advice')} />
      <Card>
        <Text selectable>{result.explanation}</Text>
      </Card>
      <Section title={t('calculation')}>
        <Card>
          <Text variant="label" weight="regular" selectable isNumeric>
            {result.calculation}
          </Text>
        </Card>
      </Section>
    </>
  );
}

export const presenter: ResultPresenter<Result> = {
  View: ExplanationView,
  summarize: ({ calculation, explanation }) => ({
    title: calculation.split('\n')[0],
    text: [
      calculation,
      explanation,
      formatAdviceNotice(translate('advice')),
    ].join('\n\n'),
  }),
};
