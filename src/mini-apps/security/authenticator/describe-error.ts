import { describeError } from '@/i18n/common';
import { getErrorDetails } from '@/lib/errors';
import { translate } from './locales';
import { en } from './locales/en';

export function describeAccountError(error: unknown): string {
  const { code } = getErrorDetails(error);
  return code in en.errors
    ? translate(`errors.${code as keyof typeof en.errors}`)
    : describeError(error);
}
