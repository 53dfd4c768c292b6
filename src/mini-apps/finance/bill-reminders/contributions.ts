import type {
  ExportSource,
  ReminderSource,
  SearchSource,
  TodaySource,
} from '@/features/catalog/contributions';
import { getCurrentFormatters } from '@/i18n/translations';
import { addDays, toLocalInstant } from '@/lib/dates';
import { toDecimalText } from '@/lib/money';
import { describeDueDate } from './describe-bill';
import { translate } from './locales';
import { hasBills, listBills, payBill } from './repository';
import type { Bill } from './schema';

const REMINDER_TIME = '09:00';
const MAX_TODAY_ENTRY_COUNT = 20;

function formatAmount({ amountMinor, currency }: Bill): string {
  return getCurrentFormatters().formatMoney(amountMinor, currency);
}

export const searchBills: SearchSource = async (
  { database, today },
  query,
  limit,
) =>
  (await listBills(database, { query }, limit)).map(bill => ({
    recordId: bill.id,
    title: bill.name,
    detail: describeDueDate(bill, today),
    value: formatAmount(bill),
  }));

export const listReminders: ReminderSource = async (
  { database, now, today },
  limit,
) => {
  const dueFrom =
    toLocalInstant(today, REMINDER_TIME) > now ? today : addDays(today, 1);
  return (await listBills(database, { paid: false, dueFrom }, limit)).map(
    bill => ({
      recordId: bill.id,
      title: bill.name,
      body: translate('reminderBody', { amount: formatAmount(bill) }),
      triggerAt: toLocalInstant(bill.dueDate, REMINDER_TIME),
      kind: 'dated',
    }),
  );
};

export const todaySource: TodaySource = {
  listEntries: async ({ database, today }) =>
    (
      await listBills(
        database,
        { paid: false, dueBefore: addDays(today, 1) },
        MAX_TODAY_ENTRY_COUNT,
      )
    ).map(bill => ({
      id: bill.id,
      recordId: bill.id,
      section: 'due',
      title: bill.name,
      subtitle: `${formatAmount(bill)} · ${describeDueDate(bill, today)}`,
      isOverdue: bill.dueDate < today,
      action: { type: 'button', label: translate('pay') },
    })),
  actions: {
    tags: ['Bill'],
    runAction: ({ database, services }, entry) =>
      payBill(database, entry.id, services.cryptography.generateUuid()),
  },
};

export const exportSource: ExportSource = {
  hasRecords: ({ database }) => hasBills(database),
  async listTables({ database }) {
    const rows = (await listBills(database, {})).map(bill => [
      bill.name,
      toDecimalText(bill.amountMinor, bill.currency),
      bill.currency,
      bill.dueDate,
      bill.repeat,
      String(bill.paid),
    ]);
    return [
      {
        name: 'bills',
        rows: [
          ['Name', 'Amount', 'Currency', 'Due date', 'Repeat', 'Paid'],
          ...rows,
        ],
      },
    ];
  },
};
