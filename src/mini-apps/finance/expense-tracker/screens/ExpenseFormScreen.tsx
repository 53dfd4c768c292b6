import { CommonActions } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import PenLine from 'lucide-react-native/icons/pen-line';
import React, { useState } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { RowGroup } from '@/components/Card';
import { DateRow } from '@/components/DateTimeRows';
import { InputRow } from '@/components/InputRow';
import { NumberRow } from '@/components/NumberRow';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { roundRate } from '@/features/rates/conversion';
import { CurrencyButton } from '@/features/rates/CurrencyPicker';
import { useFormatters } from '@/i18n/translations';
import { getMonth } from '@/lib/dates';
import { formatDecimal } from '@/lib/decimal';
import { formatAmountInput, parseAmount } from '@/lib/money';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import {
  AmountField,
  validateOptionalAmount,
} from '@/templates/tracker/AmountField';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { expenseApi } from '../api';
import { CategoryGrid } from '../components/CategoryGrid';
import { CategorySheet } from '../components/CategorySheet';
import { useDeleteExpense } from '../hooks/use-delete-expense';
import { computeConversion } from '../ledger-amount';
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
  const { currency: ledgerCurrency, categories } = useLedger();
  const today = useToday();
  const deleteExpense = useDeleteExpense();
  const [saveExpense] = expenseApi.useSaveExpenseMutation();
  const [isAddingCategory, setIsAddingCategory] = useState(false);
  const initialCurrency = expense.currency ?? ledgerCurrency;
  const defaultValues = {
    amount: expense.amountMinor
      ? formatAmountInput(
          Math.abs(expense.amountMinor),
          initialCurrency,
          locale,
        )
      : '',
    currency: initialCurrency,
    chargedAmount: '',
    isCredit: (expense.amountMinor ?? 0) < 0,
    category: expense.category ?? categories[0].id,
    date: expense.date ?? today,
    note: expense.note ?? '',
  };
  const form = useForm({ defaultValues });
  const { field: categoryField } = useController({
    control: form.control,
    name: 'category',
  });
  const { field: currencyField } = useController({
    control: form.control,
    name: 'currency',
  });
  const currency = currencyField.value;
  const storedRate =
    currency === expense.currency &&
    form.watch('date') === expense.date &&
    expense.rate;

  const saveValues = async ({
    amount,
    chargedAmount,
    isCredit,
    category,
    date,
    note,
  }: typeof defaultValues): Promise<void> => {
    const edited = {
      amountMinor: parseAmount(amount, currency, locale)! * (isCredit ? -1 : 1),
      currency,
      date,
    };
    await saveExpense({
      ...edited,
      ...computeConversion(
        edited,
        expense,
        ledgerCurrency,
        parseAmount(chargedAmount, ledgerCurrency, locale),
      ),
      importKey: expense.importKey ?? null,
      id: expense.id ?? cryptography.generateUuid(),
      createdAt: expense.createdAt ?? clock.getNow().getTime(),
      category,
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
        <CurrencyButton value={currency} onChange={currencyField.onChange} />
      </AmountField>
      {currency !== ledgerCurrency && (
        <RowGroup>
          <NumberRow
            control={form.control}
            name="chargedAmount"
            title={t('chargedIn', { currency: ledgerCurrency })}
            hint={
              storedRate
                ? `1 ${currency} = ${formatDecimal(
                    roundRate(storedRate),
                    locale,
                  )} ${ledgerCurrency}`
                : t('chargedHint')
            }
            placeholder={t('automatic')}
            validate={text => validateOptionalAmount(text, ledgerCurrency)}
          />
        </RowGroup>
      )}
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
        <Controller
          control={form.control}
          name="isCredit"
          render={({ field }) => (
            <SwitchRow
              icon={ArrowDownLeft}
              title={t('moneyReceived')}
              subtitle={field.value ? t('moneyReceivedHint') : undefined}
              value={field.value}
              onChange={field.onChange}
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
