import { useShowError, useShowToast } from '@/components/Toast';
import { useCommonTranslate } from '@/i18n/common';
import { useServices } from '@/services/services-context';

export function useCopyText(): (text: string) => void {
  const t = useCommonTranslate();
  const { clipboard, haptics } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  return text =>
    clipboard.writeText(text).then(() => {
      haptics.playFeedback('success');
      showToast({ message: t('copied') });
    }, showError);
}
