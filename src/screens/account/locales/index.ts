import { describeError } from '@/i18n/common';
import { defineTranslations } from '@/i18n/translations';
import { getErrorDetails } from '@/lib/errors';
import { de } from './de';
import { en } from './en';

export const { useTranslate, translate } = defineTranslations('account', {
  en,
  de,
});

/** Like `describeError`, with the codes of the family endpoints. */
export function describeAccountError(error: unknown): string {
  const { code } = getErrorDetails(error);
  return code in en.errors
    ? translate(`errors.${code as keyof typeof en.errors}`)
    : describeError(error);
}
