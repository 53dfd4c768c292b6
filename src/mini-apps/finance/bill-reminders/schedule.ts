import {
  addMonths,
  type CalendarDate,
  getMonth,
  getMonthRange,
} from '@/lib/dates';
import type { Bill } from './schema';

export type BillStatus = 'overdue' | 'upcoming' | 'paid';

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** Counts from the due date, not the payment's. A month that lacks `anchorDay` uses its last day. */
export function computeNextDueDate({
  dueDate,
  repeat,
  anchorDay,
}: Bill): CalendarDate | null {
  if (repeat === 'none') {
    return null;
  }
  const month = addMonths(getMonth(dueDate), repeat === 'monthly' ? 1 : 12);
  const day = Math.min(anchorDay, getDayOfMonth(getMonthRange(month)[1]));
  return `${month}-${String(day).padStart(2, '0')}`;
}

export function getBillStatus(
  { paid, dueDate }: Bill,
  today: CalendarDate,
): BillStatus {
  if (paid) {
    return 'paid';
  }
  return dueDate < today ? 'overdue' : 'upcoming';
}
