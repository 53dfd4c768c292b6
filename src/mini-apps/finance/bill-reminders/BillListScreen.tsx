import React, { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/AddButton';
import { CheckButton } from '@/components/CheckButton';
import { ChipGroup } from '@/components/Chips';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/Skeleton';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { Text } from '@/components/Text';
import { useShowError, useShowToast } from '@/components/Toast';
import {
  getMiniAppColor,
  useCurrentMiniApp,
  useOnOpen,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { SendToSheet } from '@/features/send-to/SendToSheet';
import { formatRelativeDate, useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { getMonth } from '@/lib/dates';
import { PermissionBanner } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import { useToday } from '@/services/use-today';
import { TrackerEmptyState } from '@/templates/tracker/TrackerEmptyState';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { billApi } from './api';
import { buildExpenseContent, describeDueDate } from './describe-bill';
import { useTranslate } from './locales';
import { MonthTotalCard } from './MonthTotalCard';
import type { BillScreenProps } from './routes';
import { type BillStatus, computeNextDueDate, getBillStatus } from './schedule';
import type { Bill } from './schema';
import { useDeleteBill } from './use-delete-bill';

const STATUSES: BillStatus[] = ['overdue', 'upcoming', 'paid'];

export function BillListScreen({
  navigation,
}: BillScreenProps<'BillList'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatMoney } = useFormatters();
  const miniApp = useCurrentMiniApp();
  const today = useToday();
  const showToast = useShowToast();
  const showError = useShowError();
  const deleteBill = useDeleteBill();
  const menu = [useExportAction(miniApp)];
  const { status: permissionStatus, requestPermission } =
    usePermission('notifications');
  const [status, setStatus] = useState<BillStatus | 'all'>('all');
  const [paidBill, setPaidBill] = useState<Bill>();
  const [isSending, setIsSending] = useState(false);
  const [getBill] = billApi.useLazyGetBillQuery();
  const [payBill] = billApi.usePayBillMutation();
  const [reopenBill] = billApi.useReopenBillMutation();
  const {
    data: summary,
    error,
    refetch,
  } = billApi.useGetBillSummaryQuery(getMonth(today));
  const bills = billApi.useListBillsInfiniteQuery(
    {
      all: {},
      overdue: { paid: false, dueBefore: today },
      upcoming: { paid: false, dueFrom: today },
      paid: { paid: true },
    }[status],
  );

  // The system prompt appears once there is something to be reminded of.
  const shouldRequestPermission =
    summary?.hasBills && permissionStatus === 'undetermined';
  useEffect(() => {
    if (shouldRequestPermission) {
      requestPermission();
    }
  }, [shouldRequestPermission, requestPermission]);

  const openForm = (bill?: Bill): void =>
    navigation.navigate('BillForm', { bill });

  useOnOpen(async ({ recordId }) => {
    const bill = recordId && (await getBill(recordId)).data;
    if (bill) {
      openForm(bill);
    }
  });

  const togglePaid = async (bill: Bill): Promise<void> => {
    if (bill.paid) {
      await reopenBill(bill.id).unwrap();
      return;
    }
    await payBill(bill.id).unwrap();
    setPaidBill(bill);
    const nextDueDate = computeNextDueDate(bill);
    showToast({
      message: nextDueDate
        ? t('paidWithSuccessor', {
            date: formatRelativeDate(nextDueDate, today),
          })
        : t('paidToast'),
      action: { label: t('addExpense'), onPress: () => setIsSending(true) },
    });
  };

  if (!summary) {
    return (
      <MiniAppScreen>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <ListSkeleton />
        )}
      </MiniAppScreen>
    );
  }
  if (!summary.hasBills) {
    return (
      <MiniAppScreen menu={menu}>
        <TrackerEmptyState message={t('emptyMessage')} onAdd={openForm} />
      </MiniAppScreen>
    );
  }

  const renderRow = (bill: Bill): React.JSX.Element => (
    <SwipeToDeleteRow
      title={bill.name}
      subtitle={
        describeDueDate(bill, today) +
        (bill.repeat === 'none' ? '' : ` · ${t(`repeats.${bill.repeat}`)}`)
      }
      subtitleTone={
        getBillStatus(bill, today) === 'overdue' ? 'danger' : 'muted'
      }
      trailing={
        <View className="-mr-3">
          <Text
            weight="semibold"
            tone={bill.paid ? 'muted' : 'foreground'}
            isNumeric
          >
            {formatMoney(bill.amountMinor, bill.currency)}
          </Text>
        </View>
      }
      control={
        <CheckButton
          label={t('paidLabel', { name: bill.name })}
          isChecked={bill.paid}
          onChange={() => togglePaid(bill).catch(showError)}
        />
      }
      onPress={() => openForm(bill)}
      onDelete={() => deleteBill(bill)}
    />
  );

  return (
    <MiniAppScreen isScrollable={false} menu={menu}>
      <TrackerList
        query={bills}
        header={
          <>
            <PermissionBanner name="notifications" status={permissionStatus} />
            <MonthTotalCard month={getMonth(today)} totals={summary.totals} />
            <ChipGroup<BillStatus | 'all'>
              label={t('status')}
              options={[
                { value: 'all', label: tCommon('all') },
                ...STATUSES.map(value => ({
                  value,
                  label: t(`statuses.${value}`),
                })),
              ]}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        getSection={bill => ({
          title: t(`statuses.${getBillStatus(bill, today)}`),
        })}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon={miniApp.icon}
            color={getMiniAppColor(miniApp)}
            title={
              status === 'all'
                ? tCommon('noEntries')
                : t(`emptyStatuses.${status}`)
            }
          />
        }
      />
      <AddButton onPress={openForm} />
      {paidBill && (
        <SendToSheet
          content={buildExpenseContent(paidBill)}
          isOpen={isSending}
          onClose={() => setIsSending(false)}
        />
      )}
    </MiniAppScreen>
  );
}
