/** Strings that many screens share. */
import { addDays, type CalendarDate } from '@/lib/dates';
import { getErrorDetails } from '@/lib/errors';
import { de } from './locales/de';
import { en } from './locales/en';
import { defineTranslations, getCurrentFormatters } from './translations';

export const { useTranslate: useCommonTranslate, translate: translateCommon } =
  defineTranslations('common', { en, de });

/** Returns the user's message for a thrown value or an RTK Query error. */
export function describeError(error: unknown): string {
  const { code, retryAfterSeconds = 60 } = getErrorDetails(error);
  if (code === 'rate_limited') {
    return translateCommon('rateLimited', {
      count: Math.ceil(retryAfterSeconds / 60),
    });
  }
  return translateCommon(
    `errors.${
      code in en.errors ? (code as keyof typeof en.errors) : 'unknown'
    }`,
  );
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date, with its year when that is not the current one. */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const key = (
    {
      [addDays(today, -1)]: 'yesterday',
      [today]: 'today',
      [addDays(today, 1)]: 'tomorrow',
    } as const
  )[date];
  if (key) {
    return translateCommon(key);
  }
  return getCurrentFormatters().formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium',
  );
}
