/** The creation of a task, and its due date. */
import { formatRelativeDate } from '@/i18n/common';
import { getCurrentFormatters } from '@/i18n/translations';
import { type CalendarDate, toCalendarDate, toLocalInstant } from '@/lib/dates';
import type { Services } from '@/services/services';
import { DEFAULT_PRIORITY, type Task } from './schema';

export const MAX_TITLE_LENGTH = 300;
export const MAX_PROJECT_LENGTH = 40;
/** When a task without a time is reminded of. */
export const DEFAULT_DUE_TIME = '09:00';

export function createTask(
  { clock, cryptography }: Services,
  values: Partial<Task>,
): Task {
  return {
    id: cryptography.generateUuid(),
    title: '',
    project: '',
    dueAt: null,
    hasReminder: false,
    done: false,
    doneAt: null,
    priority: DEFAULT_PRIORITY,
    createdAt: clock.getNow().getTime(),
    ...values,
  };
}

export function splitDueAt(dueAt: string | null): {
  date?: CalendarDate;
  time?: string;
} {
  const [date, time] = dueAt?.split('T') ?? [];
  return { date, time };
}

export function getReminderInstant(dueAt: string): Date {
  const { date, time = DEFAULT_DUE_TIME } = splitDueAt(dueAt);
  return toLocalInstant(date!, time);
}

export function isOverdue({ dueAt, done }: Task, now: Date): boolean {
  if (done || dueAt === null) {
    return false;
  }
  return splitDueAt(dueAt).time
    ? getReminderInstant(dueAt) < now
    : dueAt < toCalendarDate(now);
}

/** Empty without a due date. Leaves out the date when it equals `impliedDate`. */
export function describeDueAt(
  dueAt: string | null,
  today: CalendarDate,
  impliedDate?: CalendarDate,
): string {
  const { date, time } = splitDueAt(dueAt);
  if (!date) {
    return '';
  }
  return [
    date !== impliedDate && formatRelativeDate(date, today),
    time && getCurrentFormatters().formatTime(toLocalInstant(date, time)),
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeTask(
  task: Task,
  today: CalendarDate,
  impliedDate?: CalendarDate,
): string {
  return [describeDueAt(task.dueAt, today, impliedDate), task.project]
    .filter(Boolean)
    .join(' · ');
}
