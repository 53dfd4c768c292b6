import meanBy from 'lodash-es/meanBy';
import times from 'lodash-es/times';
import React from 'react';
import { Card } from '@/components/Card';
import { BarChart } from '@/components/charts/BarChart';
import { Section } from '@/components/Section';
import {
  getMiniAppColor,
  useCurrentMiniApp,
} from '@/features/catalog/catalog-context';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { addDays, type CalendarDate } from '@/lib/dates';
import { useToday } from '@/services/use-today';

export type DailyTotals = Record<CalendarDate, number | undefined>;

export function listLastSevenDates(today: CalendarDate): CalendarDate[] {
  return times(7, index => addDays(today, index - 6));
}

interface WeekChartProps {
  totals: DailyTotals;
  /** Days that reach it are highlighted; without it, today is. */
  goal?: number;
  formatValue(value: number): string;
}

/** The last seven days as bars. The average counts only days that have a value. */
export function WeekChart({
  totals,
  goal,
  formatValue,
}: WeekChartProps): React.JSX.Element {
  const t = useCommonTranslate();
  const { formatDate } = useFormatters();
  const today = useToday();
  const bars = listLastSevenDates(today).map(date => {
    const value = totals[date] ?? 0;
    return {
      label: formatDate(date, 'weekday'),
      value,
      valueText: formatValue(value),
      isHighlighted: goal ? value >= goal : date === today,
    };
  });
  const average = meanBy(
    bars.filter(bar => bar.value > 0),
    'value',
  );
  return (
    <Section
      title={t('lastSevenDays')}
      trailing={average > 0 && t('average', { value: formatValue(average) })}
    >
      <Card>
        <BarChart
          bars={bars}
          goal={goal}
          color={getMiniAppColor(useCurrentMiniApp())}
        />
      </Card>
    </Section>
  );
}
