import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionName, PermissionStatus } from '@/services/permissions';
import { useServices } from '@/services/services-context';

interface PermissionState {
  /** Undefined until the first check has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt if it can still be shown. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
}

/** Checks again when the user returns from the system settings. */
export function usePermission(name: PermissionName): PermissionState {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const updateStatus = async (): Promise<void> => {
      const checkedStatus = await permissions.checkPermission(name);
      // Android reports a refused permission as requestable; only a request reveals the refusal.
      setStatus(current =>
        current === 'denied' && checkedStatus === 'undetermined'
          ? current
          : checkedStatus,
      );
    };
    updateStatus();
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && updateStatus(),
    );
    return () => subscription.remove();
  }, [name, permissions]);

  const requestPermission = useCallback(async () => {
    const newStatus = await permissions.requestPermission(name);
    setStatus(newStatus);
    return newStatus === 'granted';
  }, [name, permissions]);

  return { status, requestPermission };
}
