import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wallet from 'lucide-react-native/icons/wallet';
import React, { useState } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { DateRow } from '@/components/DateTimeRows';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { FormTextField } from '@/components/TextField';
import { CurrencyButton } from '@/features/rates/CurrencyPicker';
import { SendToSheet } from '@/features/send-to/SendToSheet';
import { useFormatters } from '@/i18n/translations';
import { formatAmountInput, parseAmount } from '@/lib/money';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { AmountField } from '@/templates/tracker/AmountField';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { billApi } from './api';
import { buildExpenseContent } from './describe-bill';
import { useTranslate } from './locales';
import type { BillScreenProps } from './routes';
import { getDayOfMonth } from './schedule';
import { bills } from './schema';
import { useDeleteBill } from './use-delete-bill';

export function BillFormScreen({
  route,
}: BillScreenProps<'BillForm'>): React.JSX.Element {
  const { bill } = route.params;
  const t = useTranslate();
  const { locale } = useFormatters();
  const { cryptography, localization } = useServices();
  const today = useToday();
  const deleteBill = useDeleteBill();
  const [saveBill] = billApi.useSaveBillMutation();
  const [payBill] = billApi.usePayBillMutation();
  const [reopenBill] = billApi.useReopenBillMutation();
  const [isSending, setIsSending] = useState(false);
  const defaultValues = {
    amount: bill
      ? formatAmountInput(bill.amountMinor, bill.currency, locale)
      : '',
    currency: bill?.currency ?? localization.getCurrency(),
    name: bill?.name ?? '',
    dueDate: bill?.dueDate ?? today,
    repeat: bill?.repeat ?? 'monthly',
    paid: bill?.paid ?? false,
  };
  const form = useForm({ defaultValues });
  const { field: currencyField } = useController({
    control: form.control,
    name: 'currency',
  });

  const saveValues = async ({
    amount,
    currency,
    name,
    dueDate,
    repeat,
    paid,
  }: typeof defaultValues): Promise<void> => {
    await saveBill({
      id: bill?.id ?? cryptography.generateUuid(),
      name: name.trim(),
      amountMinor: parseAmount(amount, currency, locale)!,
      currency,
      dueDate,
      anchorDay:
        dueDate === bill?.dueDate ? bill.anchorDay : getDayOfMonth(dueDate),
      repeat,
      paid: defaultValues.paid,
      predecessorId: bill?.predecessorId ?? null,
    }).unwrap();
    if (bill && paid !== bill.paid) {
      await (paid ? payBill : reopenBill)(bill.id).unwrap();
    }
  };

  return (
    <FormScreen
      title={t(bill ? 'editBill' : 'newBill')}
      form={form}
      onSave={saveValues}
      onDelete={bill && (() => deleteBill(bill))}
    >
      <AmountField
        control={form.control}
        name="amount"
        currency={currencyField.value}
        autoFocus={!bill}
      >
        <CurrencyButton
          value={currencyField.value}
          onChange={currencyField.onChange}
        />
      </AmountField>
      <FormTextField
        control={form.control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        maxLength={100}
        rules={{ validate: name => name.trim() !== '' || t('nameRequired') }}
      />
      <Controller
        control={form.control}
        name="repeat"
        render={({ field }) => (
          <Field label={t('repeat')}>
            <SegmentedControl
              label={t('repeat')}
              options={bills.repeat.enumValues.map(value => ({
                value,
                label: t(`repeats.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <RowGroup>
        <Controller
          control={form.control}
          name="dueDate"
          render={({ field }) => (
            <DateRow
              label={t('dueDate')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {bill && (
          <Controller
            control={form.control}
            name="paid"
            render={({ field }) => (
              <SwitchRow
                icon={CircleCheck}
                title={t('statuses.paid')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </RowGroup>
      {bill?.paid ? (
        <>
          <Button
            variant="secondary"
            icon={Wallet}
            label={t('addExpense')}
            onPress={() => setIsSending(true)}
          />
          <SendToSheet
            content={buildExpenseContent(bill)}
            isOpen={isSending}
            onClose={() => setIsSending(false)}
          />
        </>
      ) : (
        <Text variant="secondary" tone="muted" className="px-1">
          {t('reminderHint')}
        </Text>
      )}
    </FormScreen>
  );
}
