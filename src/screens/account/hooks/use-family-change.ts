import { useShowToast } from '@/components/Toast';
import { refreshUser } from '@/features/session/session-thunks';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/store';
import { describeAccountError } from '../locales';

/** Returns a function that awaits a family mutation, reports how it ended, and refreshes the plan. */
export function useFamilyChange(): (
  mutation: Promise<{ error?: unknown }>,
  successMessage: string,
) => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { haptics } = useServices();
  return async (mutation, successMessage) => {
    const { error } = await mutation;
    haptics.playFeedback(error ? 'error' : 'success');
    showToast({
      message: error ? describeAccountError(error) : successMessage,
    });
    await dispatch(refreshUser());
  };
}
