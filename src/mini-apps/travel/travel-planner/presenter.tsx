import xor from 'lodash-es/xor';
import React, { useState } from 'react';
import { View } from 'react-native';
import type { AiResult } from '@/api/types';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { CheckButton } from '@/components/CheckButton';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { SendToSheet, useSendTargets } from '@/features/send-to/SendToSheet';
import { useCommonTranslate } from '@/i18n/common';
import { getCurrentFormatters, useFormatters } from '@/i18n/translations';
import { addDays, toLocalInstant } from '@/lib/dates';
import { toMinorUnits } from '@/lib/money';
import { translate, useTranslate } from './locales';

type Result = AiResult<'travel-planner'>;

function formatCost(cost: number, currency: string): string {
  return getCurrentFormatters().formatMoney(
    toMinorUnits(cost, currency),
    currency,
    true,
  );
}

function formatDay({ startDate }: Result, dayIndex: number): string {
  return getCurrentFormatters().formatDate(
    addDays(startDate, dayIndex),
    'full',
  );
}

function PackingList({
  result,
  onChange,
}: ResultViewProps<Result>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const hasTargets = useSendTargets('list').length > 0;
  const [isSending, setIsSending] = useState(false);
  return (
    <Section
      title={t('packingList')}
      trailing={
        hasTargets && (
          <Button
            variant="inline"
            label={tCommon('sendTo')}
            onPress={() => setIsSending(true)}
          />
        )
      }
    >
      <RowGroup>
        {result.packingList.map((item, index) => (
          <ListRow
            key={index}
            title={item}
            control={
              <CheckButton
                label={item}
                isChecked={result.packedIndexes.includes(index)}
                onChange={() =>
                  onChange({
                    ...result,
                    packedIndexes: xor(result.packedIndexes, [index]),
                  })
                }
              />
            }
          />
        ))}
      </RowGroup>
      <SendToSheet
        content={{
          type: 'list',
          title: result.title,
          items: result.packingList,
        }}
        isOpen={isSending}
        onClose={() => setIsSending(false)}
      />
    </Section>
  );
}

function ItineraryView({
  result,
  onChange,
}: ResultViewProps<Result>): React.JSX.Element {
  const t = useTranslate();
  const { formatTime } = useFormatters();
  const { currency, activitiesCost, lodgingCost } = result;
  return (
    <>
      <Card className="gap-1">
        <Text variant="header">{result.title}</Text>
        <Text variant="figure">
          {formatCost(activitiesCost + lodgingCost, currency)}
        </Text>
        <Text variant="secondary" tone="muted">
          {t('estimate', {
            count: result.travelerCount,
            activities: formatCost(activitiesCost, currency),
            lodging: formatCost(lodgingCost, currency),
          })}
        </Text>
      </Card>
      {result.days.map((day, dayIndex) => (
        <Section key={dayIndex} title={formatDay(result, dayIndex)}>
          <RowGroup>
            <Text weight="bold" className="px-4 py-3">
              {day.title}
            </Text>
            {day.activities.map(
              ({ time, title, description, costPerPerson }, index) => (
                <View key={index} className="flex-row gap-3 px-4 py-3">
                  <Text
                    variant="secondary"
                    weight="semibold"
                    tone="link"
                    isNumeric
                    className="min-w-[60px] pt-0.5"
                  >
                    {formatTime(toLocalInstant('2001-01-15', time))}
                  </Text>
                  <View className="flex-1">
                    <Text weight="medium" selectable>
                      {title}
                    </Text>
                    <Text variant="secondary" tone="muted">
                      {description}
                    </Text>
                  </View>
                  {costPerPerson > 0 && (
                    <Text variant="label" tone="muted" isNumeric>
                      {formatCost(costPerPerson, currency)}
                    </Text>
                  )}
                </View>
              ),
            )}
          </RowGroup>
        </Section>
      ))}
      <PackingList result={result} onChange={onChange} />
    </>
  );
}

export const presenter: ResultPresenter<Result> = {
  View: ItineraryView,
  isSavedAutomatically: true,
  summarize(result) {
    const days = result.days.map((day, index) =>
      [
        `${formatDay(result, index)}: ${day.title}`,
        ...day.activities.map(
          ({ time, title, description }) => `${time} ${title}. ${description}`,
        ),
      ].join('\n'),
    );
    const total = `${translate('budget')}: ${formatCost(
      result.activitiesCost + result.lodgingCost,
      result.currency,
    )}`;
    return {
      title: result.title,
      text: [
        result.title,
        ...days,
        total,
        `${translate('packingList')}: ${result.packingList.join(', ')}`,
      ].join('\n\n'),
    };
  },
};
