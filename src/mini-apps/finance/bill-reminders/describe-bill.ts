import type { SharedContent } from '@/features/catalog/shared-content';
import { formatRelativeDate } from '@/i18n/common';
import { type CalendarDate, countDaysBetween } from '@/lib/dates';
import { translate } from './locales';
import { getBillStatus } from './schedule';
import type { Bill } from './schema';

export function describeDueDate(bill: Bill, today: CalendarDate): string {
  return getBillStatus(bill, today) === 'overdue'
    ? translate('overdueBy', { count: countDaysBetween(bill.dueDate, today) })
    : formatRelativeDate(bill.dueDate, today);
}

export function buildExpenseContent({
  amountMinor,
  currency,
  name,
}: Bill): SharedContent {
  return { type: 'expense', amountMinor, currency, note: name };
}
