import React from 'react';
import { useForm } from 'react-hook-form';
import { RowGroup } from '@/components/Card';
import { ErrorState } from '@/components/EmptyState';
import { IconCircle } from '@/components/IconCircle';
import { NumberRow } from '@/components/NumberRow';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { formatAmountInput, parseAmount } from '@/lib/money';
import { validateOptionalAmount } from '@/templates/tracker/AmountField';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { expenseApi, type MonthSummary } from '../api';
import { useLedger } from '../ledger-context';
import { useTranslate } from '../locales';
import type { ExpenseScreenProps } from '../routes';

interface BudgetsFormProps {
  summary: MonthSummary;
}

function BudgetsForm({
  summary: { month, limitByCategory },
}: BudgetsFormProps): React.JSX.Element {
  const t = useTranslate();
  const { locale, formatMonth } = useFormatters();
  const { currency, categories } = useLedger();
  const [saveBudgets] = expenseApi.useSaveBudgetsMutation();
  const form = useForm<Record<string, string>>({
    defaultValues: Object.fromEntries(
      categories.map(({ id }) => [
        id,
        id in limitByCategory
          ? formatAmountInput(limitByCategory[id], currency, locale)
          : '',
      ]),
    ),
  });

  const saveValues = (values: Record<string, string>): Promise<unknown> => {
    const budgets = categories
      .map(({ id }) => ({
        category: id,
        month,
        limitMinor: parseAmount(values[id], currency, locale) ?? 0,
      }))
      .filter(
        budget => budget.limitMinor !== (limitByCategory[budget.category] ?? 0),
      );
    return saveBudgets({ currency, budgets }).unwrap();
  };

  return (
    <FormScreen title={t('budgets')} form={form} onSave={saveValues}>
      <Text tone="muted" className="px-1">
        {t('budgetsHint', { month: formatMonth(month), currency })}
      </Text>
      <RowGroup>
        {categories.map(({ id, name, icon, color }) => (
          <NumberRow
            key={id}
            control={form.control}
            name={id}
            leading={<IconCircle icon={icon} color={color} />}
            title={name}
            label={t('budgetFor', { name })}
            placeholder={t('noLimit')}
            validate={text => validateOptionalAmount(text, currency)}
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}

export function BudgetsScreen({
  route,
}: ExpenseScreenProps<'ExpenseBudgets'>): React.JSX.Element {
  const {
    currentData: summary,
    error,
    refetch,
  } = expenseApi.useGetExpenseMonthSummaryQuery(route.params.month);
  return summary ? (
    <BudgetsForm summary={summary} />
  ) : (
    <Screen leading="close">
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}
