import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/services-context';
import { useIsOnline } from '@/store/connectivity';
import { useAppDispatch } from '@/store/store';
import { useSession } from '../session/session-slice';
import { syncEntitlement } from './purchase-thunks';

/** Runs `syncEntitlement` on launch, sign-in, reconnection, foreground and each change in the store. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isSignedIn = useSession().status === 'active';

  useEffect(() => {
    if (!isOnline || !isSignedIn) {
      return;
    }
    const runSync = (): void => void dispatch(syncEntitlement());
    runSync();
    const unsubscribeFromStore = billing.subscribeToChanges(runSync);
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && runSync(),
    );
    return () => {
      unsubscribeFromStore();
      subscription.remove();
    };
  }, [billing, dispatch, isOnline, isSignedIn]);
}
