import { useShowError, useShowToast } from '@/components/Toast';
import { useServices } from '@/services/services-context';
import { useTranslate } from './locales';

const CLIPBOARD_LIFETIME_MS = 60_000;

export function useCopySecret(): (text: string) => void {
  const t = useTranslate();
  const { screenPrivacy, haptics } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  return text =>
    screenPrivacy.copySecret(text, CLIPBOARD_LIFETIME_MS).then(() => {
      haptics.playFeedback('success');
      showToast({ message: t('copied') });
    }, showError);
}
