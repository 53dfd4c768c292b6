import { describeError } from '@/i18n/common';
import { getErrorDetails } from '@/lib/errors';
import { translate } from './locales';

/** Extends `describeError` with the codes of this feature. */
export function describeEncryptionError(error: unknown): string {
  const { code } = getErrorDetails(error);
  return code === 'cannot_decrypt' ||
    code === 'unsupported_cost' ||
    code === 'wrong_archive'
    ? translate(`errors.${code}`)
    : describeError(error);
}
