import { CommonActions } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import React, { useState } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { DateRow } from '@/components/DateTimeRows';
import { InputRow } from '@/components/InputRow';
import { Section } from '@/components/Section';
import { useFormatters } from '@/i18n/translations';
import { getMonth } from '@/lib/dates';
import { formatAmountInput, parseAmount } from '@/lib/money';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { AmountField } from '@/templates/tracker/AmountField';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { expenseApi } from '../api';
import { CategoryGrid } from '../components/CategoryGrid';
import { CategorySheet } from '../components/CategorySheet';
import { useDeleteExpense } from '../hooks/use-delete-expense';
import { useLedger } from '../ledger-context';
import { useTranslate } from '../locales';
import type { ExpenseScreenProps } from '../routes';
import type { Expense } from '../schema';

export function ExpenseFormScreen({
  navigation,
  route,
}: ExpenseScreenProps<'ExpenseForm'>): React.JSX.Element {
  const { expense = {} } = route.params;
  const t = useTranslate();
  const { locale } = useFormatters();
  const { clock, cryptography } = useServices();
  const { currency, categories } = useLedger();
  const today = useToday();
  const deleteExpense = useDeleteExpense();
  const [saveExpense] = expenseApi.useSaveExpenseMutation();
  const [isAddingCategory, setIsAddingCategory] = useState(false);
  const defaultValues = {
    amount:
      expense.amountMinor && expense.currency === currency
        ? formatAmountInput(expense.amountMinor, currency, locale)
        : '',
    category: expense.category ?? categories[0].id,
    date: expense.date ?? today,
    note: expense.note ?? '',
  };
  const form = useForm({ defaultValues });
  const { field: categoryField } = useController({
    control: form.control,
    name: 'category',
  });

  const saveValues = async ({
    amount,
    category,
    date,
    note,
  }: typeof defaultValues): Promise<void> => {
    await saveExpense({
      id: expense.id ?? cryptography.generateUuid(),
      createdAt: expense.createdAt ?? clock.getNow().getTime(),
      amountMinor: parseAmount(amount, currency, locale)!,
      currency,
      category,
      date,
      note: note.trim(),
    }).unwrap();
    // The list moves to the expense's month, so that the saved row is visible.
    navigation.dispatch({
      ...CommonActions.setParams({ month: getMonth(date) }),
      source: navigation.getState().routes[0].key,
    });
  };

  return (
    <FormScreen
      title={t(expense.id ? 'editExpense' : 'newExpense')}
      form={form}
      onSave={saveValues}
      onDelete={
        expense.id ? () => deleteExpense(expense as Expense) : undefined
      }
    >
      <AmountField
        control={form.control}
        name="amount"
        currency={currency}
        autoFocus={!expense.id}
      >
        <Badge label={currency} />
      </AmountField>
      <Section title={t('category')}>
        <CategoryGrid
          categories={categories}
          selectedId={categoryField.value}
          onSelect={categoryField.onChange}
          onAdd={() => setIsAddingCategory(true)}
        />
      </Section>
      <RowGroup>
        <Controller
          control={form.control}
          name="date"
          render={({ field }) => (
            <DateRow
              label={t('date')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={form.control}
          name="note"
          render={({ field }) => (
            <InputRow
              icon={PenLine}
              label={t('note')}
              value={field.value}
              onChangeText={field.onChange}
              maxLength={500}
            />
          )}
        />
      </RowGroup>
      {isAddingCategory && (
        <CategorySheet
          onSaved={categoryField.onChange}
          onClose={() => setIsAddingCategory(false)}
        />
      )}
    </FormScreen>
  );
}
