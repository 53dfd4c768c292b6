import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useEntitlementSync } from '@/features/billing/use-entitlement-sync';
import { refreshPlans } from '@/features/catalog/plans-slice';
import { useRootNavigation } from '@/features/catalog/routes';
import { purgeDeletedEntries } from '@/features/history/repository';
import { useReminderScheduler } from '@/features/reminders/use-reminder-scheduler';
import { refreshUser } from '@/features/session/session-thunks';
import { useServices } from '@/services/services-context';
import { setOnline, useIsOnline } from '@/store/connectivity';
import { useAppDispatch } from '@/store/store';

/** Work that runs for as long as the app does. Mounted once the navigator is ready. */
export function BackgroundWork(): null {
  const { network, notifications } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();

  useReminderScheduler();
  useEntitlementSync();

  useEffect(() => {
    dispatch((_dispatch, _getState, dependencies) =>
      purgeDeletedEntries(dependencies).catch(
        dependencies.services.crashReporter.reportError,
      ),
    );
  }, [dispatch]);

  useEffect(
    () => network.subscribeToConnectivity(value => dispatch(setOnline(value))),
    [dispatch, network],
  );

  useEffect(
    () =>
      notifications.subscribeToTaps(({ miniAppId, recordId }) =>
        navigation.navigate('MiniApp', { id: miniAppId, recordId }),
      ),
    [navigation, notifications],
  );

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const refreshAccount = (): void => {
      dispatch(refreshUser());
      dispatch(refreshPlans());
    };
    refreshAccount();
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && refreshAccount(),
    );
    return () => subscription.remove();
  }, [dispatch, isOnline]);

  return null;
}
