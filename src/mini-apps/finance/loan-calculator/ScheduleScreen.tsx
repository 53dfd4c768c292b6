import Download from 'lucide-react-native/icons/download';
import chunk from 'lodash-es/chunk';
import sumBy from 'lodash-es/sumBy';
import React, { useState } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { formatCsv } from '@/lib/csv';
import { toDecimalText } from '@/lib/money';
import { encodeUtf8 } from '@/lib/text';
import { useServices } from '@/services/services-context';
import { computeSchedule, type Installment } from './amortization';
import { LoanSummary } from './LoanSummary';
import { useTranslate } from './locales';
import type { LoanScreenProps } from './routes';

function formatScheduleCsv(
  installments: Installment[],
  currency: string,
): string {
  return formatCsv([
    ['Month', 'Payment', 'Principal', 'Interest', 'Balance', 'Currency'],
    ...installments.map(
      ({ month, paymentMinor, interestMinor, balanceMinor }) => [
        String(month),
        ...[
          paymentMinor,
          paymentMinor - interestMinor,
          interestMinor,
          balanceMinor,
        ].map(minorUnits => toDecimalText(minorUnits, currency)),
        currency,
      ],
    ),
  ]);
}

export function ScheduleScreen({
  route: { params: plan },
}: LoanScreenProps<'LoanSchedule'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatMoney } = useFormatters();
  const { fileSystem, sharing } = useServices();
  const showError = useShowError();
  const [openYearIndex, setOpenYearIndex] = useState<number>();
  const { currency } = plan;
  const { installments } = computeSchedule(plan.loan, plan.extra);

  const exportSchedule = async (): Promise<void> =>
    sharing.shareFiles([
      await fileSystem.writeTemporaryFile(
        'loan-schedule.csv',
        'text/csv',
        encodeUtf8(formatScheduleCsv(installments, currency)),
      ),
    ]);

  const describeSplit = (period: Installment[]): string => {
    const interestMinor = sumBy(period, 'interestMinor');
    return t('split', {
      principal: formatMoney(
        sumBy(period, 'paymentMinor') - interestMinor,
        currency,
      ),
      interest: formatMoney(interestMinor, currency),
    });
  };

  return (
    <Screen
      title={t('schedule')}
      actions={
        <IconButton
          icon={Download}
          label={tCommon('exportCsv')}
          onPress={() => exportSchedule().catch(showError)}
        />
      }
    >
      <LoanSummary plan={plan} hasChart />
      <Section title={t('schedule')} trailing={t('balance')}>
        <RowGroup>
          {chunk(installments, 12).map((year, yearIndex) => (
            <View key={yearIndex}>
              <ListRow
                title={t('year', { number: yearIndex + 1 })}
                subtitle={describeSplit(year)}
                trailing={
                  <Text weight="semibold" isNumeric>
                    {formatMoney(year[year.length - 1].balanceMinor, currency)}
                  </Text>
                }
                hasChevron
                onPress={() =>
                  setOpenYearIndex(
                    yearIndex === openYearIndex ? undefined : yearIndex,
                  )
                }
              />
              {yearIndex === openYearIndex &&
                year.map(installment => (
                  <View
                    key={installment.month}
                    className="ml-4 border-t border-fill"
                  >
                    <ListRow
                      title={t('monthPayment', {
                        number: installment.month,
                        amount: formatMoney(installment.paymentMinor, currency),
                      })}
                      subtitle={describeSplit([installment])}
                      trailing={formatMoney(installment.balanceMinor, currency)}
                    />
                  </View>
                ))}
            </View>
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
