import { useShowError, useShowToast } from '@/components/Toast';
import { useCommonTranslate } from '@/i18n/common';
import { useServices } from '@/services/services-context';

type MutationTrigger<Item> = (item: Item) => { unwrap(): Promise<unknown> };

/** The delete is committed at once; Undo writes the item back. The result says whether it was deleted. */
export function useDeleteWithUndo<Item>(
  deleteItem: MutationTrigger<Item>,
  restoreItem: MutationTrigger<Item>,
): (item: Item) => Promise<boolean> {
  const t = useCommonTranslate();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  return async item => {
    try {
      await deleteItem(item).unwrap();
    } catch (error) {
      showError(error);
      return false;
    }
    haptics.playFeedback('success');
    showToast({
      message: t('deleted'),
      action: {
        label: t('undo'),
        onPress: () => restoreItem(item).unwrap().catch(showError),
      },
    });
    return true;
  };
}
