import Copy from 'lucide-react-native/icons/copy';
import Forward from 'lucide-react-native/icons/forward';
import Share from 'lucide-react-native/icons/share';
import times from 'lodash-es/times';
import React, { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { ActionBar } from '@/components/ActionBar';
import { Card, RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { CurrencyButton } from '@/features/rates/CurrencyPicker';
import { SendToSheet } from '@/features/send-to/SendToSheet';
import { useCopyText } from '@/features/send-to/use-copy-text';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { parseAmount } from '@/lib/money';
import { useServices } from '@/services/services-context';
import { type Preference, usePreference } from '@/store/preferences';
import { AmountField } from '@/templates/tracker/AmountField';
import { useTranslate } from './locales';
import { computeSplit } from './split';

const TIP_PERCENT: Preference<number> = {
  key: 'tip-splitter.percent',
  defaultValue: 15,
};
const TIP_PRESETS = [0, 5, 10, 15, 20];
const MAX_PERSON_COUNT = 30;
const MAX_WEIGHT = 99;

export function TipSplitterScreen(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { locale, formatMoney, formatPercent } = useFormatters();
  const { localization, sharing } = useServices();
  const copyText = useCopyText();
  const showError = useShowError();
  const { control, watch, trigger } = useForm({
    mode: 'onChange',
    defaultValues: { amount: '', currency: localization.getCurrency() },
  });
  const { field: currencyField } = useController({ control, name: 'currency' });
  const [tipPercent, setTipPercent] = usePreference(TIP_PERCENT);
  const [roundsUp, setRoundsUp] = useState(false);
  const [weights, setWeights] = useState([1, 1]);
  const [isUneven, setIsUneven] = useState(false);
  const [isSending, setIsSending] = useState(false);

  const { amount, currency } = watch();
  const billMinor = parseAmount(amount, currency, locale) ?? 0;
  const { tipMinor, totalMinor, shares } = computeSplit({
    billMinor,
    currency,
    tipPercent,
    roundsUp,
    weights: isUneven ? weights : weights.map(() => 1),
  });
  const isEqual = shares.every(share => share === shares[0]);
  const formatAmount = (minorUnits: number): string =>
    formatMoney(minorUnits, currency);
  const getName = (index: number): string =>
    index === 0 ? t('you') : t('person', { number: index + 1 });
  const summary = [
    t('summary', {
      bill: formatAmount(billMinor),
      tip: formatAmount(tipMinor),
      total: formatAmount(totalMinor),
    }),
    ...shares.map(
      (share, index) =>
        `${t('person', { number: index + 1 })}: ${formatAmount(share)}`,
    ),
  ].join('\n');

  // The currency decides how many decimals are valid.
  useEffect(() => {
    if (amount) {
      trigger('amount');
    }
  }, [amount, currency, trigger]);

  const actions = [
    { label: tCommon('copy'), icon: Copy, onPress: () => copyText(summary) },
    {
      label: tCommon('share'),
      icon: Share,
      onPress: () => sharing.shareText(summary).catch(showError),
    },
    {
      label: tCommon('sendTo'),
      icon: Forward,
      onPress: () => setIsSending(true),
    },
  ];

  return (
    <MiniAppScreen
      footer={<ActionBar actions={actions} isDisabled={billMinor === 0} />}
    >
      <Text variant="secondary" tone="muted" className="-mb-3 text-center">
        {t('bill')}
      </Text>
      <AmountField control={control} name="amount" currency={currency}>
        <CurrencyButton value={currency} onChange={currencyField.onChange} />
      </AmountField>
      <Card className="flex-row flex-wrap items-end justify-between gap-2">
        <View>
          <Text variant="secondary" tone="muted">
            {t(isEqual && shares.length > 1 ? 'eachPays' : 'youPay')}
          </Text>
          <Text variant="figure" tone="link" aria-live="polite">
            {formatAmount(shares[0])}
          </Text>
        </View>
        <View className="grow items-end">
          <Text variant="secondary" tone="muted" isNumeric>{`${t(
            'tip',
          )} ${formatAmount(tipMinor)}`}</Text>
          <Text weight="semibold" isNumeric>{`${t('total')} ${formatAmount(
            totalMinor,
          )}`}</Text>
        </View>
      </Card>
      <SegmentedControl
        label={t('tip')}
        options={TIP_PRESETS.map(percent => ({
          value: String(percent),
          label: formatPercent(percent),
        }))}
        value={String(tipPercent)}
        onChange={percent => setTipPercent(Number(percent))}
      />
      <RowGroup>
        <ListRow
          title={t('tip')}
          control={
            <Stepper
              label={t('tip')}
              value={tipPercent}
              valueText={formatPercent(tipPercent)}
              min={0}
              max={100}
              onChange={setTipPercent}
            />
          }
        />
        <ListRow
          title={t('people')}
          control={
            <Stepper
              label={t('people')}
              value={weights.length}
              min={1}
              max={MAX_PERSON_COUNT}
              onChange={count =>
                setWeights(times(count, index => weights[index] ?? 1))
              }
            />
          }
        />
        <SwitchRow
          title={t('roundUp')}
          value={roundsUp}
          onChange={setRoundsUp}
        />
        <SwitchRow
          title={t('uneven')}
          value={isUneven}
          onChange={setIsUneven}
        />
      </RowGroup>
      {(isUneven || !isEqual) && (
        <Section title={t('split')}>
          <RowGroup>
            {shares.map((share, index) => (
              <ListRow
                key={index}
                title={getName(index)}
                trailing={
                  <Text weight="semibold" isNumeric>
                    {formatAmount(share)}
                  </Text>
                }
                control={
                  isUneven && (
                    <Stepper
                      label={t('sharesOf', {
                        name: t('person', { number: index + 1 }),
                      })}
                      value={weights[index]}
                      valueText={`${weights[index]}×`}
                      min={1}
                      max={MAX_WEIGHT}
                      onChange={newWeight =>
                        setWeights(
                          weights.map((weight, weightIndex) =>
                            weightIndex === index ? newWeight : weight,
                          ),
                        )
                      }
                    />
                  )
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <SendToSheet
        content={{
          type: 'expense',
          amountMinor: shares[0],
          currency,
          note: t('expenseNote'),
        }}
        isOpen={isSending}
        onClose={() => setIsSending(false)}
      />
    </MiniAppScreen>
  );
}
