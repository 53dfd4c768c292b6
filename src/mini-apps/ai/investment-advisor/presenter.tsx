import React from 'react';
import { View } from 'react-native';
import type { AiResult, Schemas } from '@/api/types';
import { BulletList } from '@/components/BulletList';
import { Card, RowGroup } from '@/components/Card';
import { BarChart } from '@/components/charts/BarChart';
import { DonutChart } from '@/components/charts/DonutChart';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { getCurrentFormatters, useFormatters } from '@/i18n/translations';
import { AdviceBanner, formatAdviceNotice } from '@/templates/ai/AdviceBanner';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { translate, useTranslate } from './locales';

type Result = AiResult<'investment-advisor'>;

const MAX_BAR_COUNT = 8;
const ASSET_COLORS = {
  stocks: CATEGORY_COLORS.productivity,
  bonds: CATEGORY_COLORS.finance,
  realEstate: CATEGORY_COLORS.ai,
  gold: CATEGORY_COLORS.learning,
  cash: CATEGORY_COLORS.travel,
};

function formatShare({ assetClass, percent }: Schemas['AssetShare']): string {
  return `${translate(
    `assets.${assetClass}`,
  )} ${getCurrentFormatters().formatPercent(percent)}`;
}

function ProjectionCard({
  result: { projection, currency, annualReturnPercent },
}: Pick<ResultViewProps<Result>, 'result'>): React.ReactNode {
  const t = useTranslate();
  const { formatMoney, formatPercent } = useFormatters();
  const lastYear = projection[projection.length - 1];
  const yearsPerBar = Math.ceil(projection.length / MAX_BAR_COUNT);
  const bars = projection
    .filter(({ year }) => (lastYear.year - year) % yearsPerBar === 0)
    .map(({ year, valueMinor }) => ({
      label: String(year),
      value: valueMinor,
      valueText: formatMoney(valueMinor, currency),
      isHighlighted: year === lastYear.year,
    }));
  return (
    lastYear.valueMinor > 0 && (
      <Section title={t('projection')}>
        <Card className="gap-3">
          <View>
            <Text variant="secondary" tone="muted">
              {t('afterYears', { count: lastYear.year })}
            </Text>
            <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
              {formatMoney(lastYear.valueMinor, currency, true)}
            </Text>
          </View>
          <BarChart bars={bars} color={CATEGORY_COLORS.finance} />
          <Text variant="secondary" tone="muted">
            {t('assumption', {
              paidIn: formatMoney(lastYear.paidInMinor, currency, true),
              rate: formatPercent(Number(annualReturnPercent), 2),
            })}
          </Text>
        </Card>
      </Section>
    )
  );
}

function AdviceView({ result }: ResultViewProps<Result>): React.JSX.Element {
  const t = useTranslate();
  const { formatPercent } = useFormatters();
  return (
    <>
      <AdviceBanner detail={t('advice')} />
      <Card className="gap-4">
        <DonutChart
          slices={result.allocation.map(share => ({
            value: share.percent,
            color: ASSET_COLORS[share.assetClass],
          }))}
          label={result.allocation.map(formatShare).join(', ')}
        >
          <Text weight="semibold" numberOfLines={3} className="text-center">
            {result.goal}
          </Text>
        </DonutChart>
        <Text selectable>{result.summary}</Text>
      </Card>
      <RowGroup>
        {result.allocation.map(({ assetClass, percent, reason }, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <View
              className="h-3 w-3 rounded-full"
              style={{ backgroundColor: ASSET_COLORS[assetClass] }}
            />
            <View className="flex-1">
              <Text weight="medium">{t(`assets.${assetClass}`)}</Text>
              <Text variant="secondary" tone="muted">
                {reason}
              </Text>
            </View>
            <Text weight="semibold" isNumeric>
              {formatPercent(percent)}
            </Text>
          </View>
        ))}
      </RowGroup>
      <ProjectionCard result={result} />
      {result.nextSteps.length > 0 && (
        <Section title={t('nextSteps')}>
          <BulletList items={result.nextSteps} />
        </Section>
      )}
    </>
  );
}

export const presenter: ResultPresenter<Result> = {
  View: AdviceView,
  summarize: ({ goal, summary, allocation, nextSteps }) => ({
    title: goal,
    text: [
      goal,
      summary,
      allocation
        .map(share => `${formatShare(share)}: ${share.reason}`)
        .join('\n'),
      nextSteps.join('\n'),
      formatAdviceNotice(translate('advice')),
    ].join('\n\n'),
  }),
};
