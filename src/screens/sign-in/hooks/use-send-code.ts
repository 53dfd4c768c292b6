import { sendSignInCode } from '@/features/session/session-thunks';
import { getErrorDetails } from '@/lib/errors';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/store';

const RESEND_INTERVAL_SECONDS = 60;

/** The returned function resolves to the time from which the code can be sent again. */
export function useSendCode(): (email: string) => Promise<number> {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  return async email => {
    let waitSeconds = RESEND_INTERVAL_SECONDS;
    try {
      await dispatch(sendSignInCode(email));
    } catch (error) {
      // The code that was sent moments ago is still valid.
      const { code, retryAfterSeconds } = getErrorDetails(error);
      if (code !== 'resend_too_soon') {
        throw error;
      }
      waitSeconds = retryAfterSeconds ?? waitSeconds;
    }
    return clock.getNow().getTime() + waitSeconds * 1000;
  };
}
