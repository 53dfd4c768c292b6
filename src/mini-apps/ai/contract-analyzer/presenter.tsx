import FileTextIcon from 'lucide-react-native/icons/file-text';
import React from 'react';
import { View } from 'react-native';
import type { AiResult, Schemas } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { AdviceBanner, formatAdviceNotice } from '@/templates/ai/AdviceBanner';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { translate, useTranslate } from './locales';

const TONE_BY_RISK = {
  high: 'danger',
  medium: 'warning',
  low: 'success',
} as const;

interface ClauseCardProps {
  clause: Schemas['ContractClause'];
}

function ClauseCard({ clause }: ClauseCardProps): React.JSX.Element {
  const t = useTranslate();
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <Text weight="semibold" className="flex-1">
          {clause.title}
        </Text>
        <Badge
          tone={TONE_BY_RISK[clause.risk]}
          label={t(`risks.${clause.risk}`)}
        />
      </View>
      <View className="border-l-[3px] border-fill pl-3">
        <Text variant="label" weight="regular" tone="muted" selectable>
          “{clause.quote.replace(/\s+/g, ' ')}”
        </Text>
      </View>
      <Text selectable>{clause.explanation}</Text>
    </Card>
  );
}

function ContractResultView({
  result,
  attachmentName,
}: ResultViewProps<AiResult<'contract-analyzer'>>): React.JSX.Element {
  const t = useTranslate();
  const source = [
    attachmentName,
    result.pageCount && t('pages', { count: result.pageCount }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <AdviceBanner detail={t('advice')} />
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconCircle icon={FileTextIcon} color={CATEGORY_COLORS.ai} />
          <View className="flex-1">
            <Text weight="semibold">{result.title}</Text>
            {source !== '' && (
              <Text variant="secondary" tone="muted">
                {source}
              </Text>
            )}
          </View>
        </View>
        <Text selectable>{result.summary}</Text>
      </Card>
      <Section title={t('clauses')}>
        {result.clauses.length === 0 && <Banner message={t('noClauses')} />}
        {result.clauses.map((clause, index) => (
          <ClauseCard key={index} clause={clause} />
        ))}
        {result.unverifiedClauseCount > 0 && (
          <Banner
            message={t('unverified', { count: result.unverifiedClauseCount })}
          />
        )}
      </Section>
    </>
  );
}

export const presenter: ResultPresenter<AiResult<'contract-analyzer'>> = {
  View: ContractResultView,
  summarize({ title, summary, clauses }) {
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
  },
};
