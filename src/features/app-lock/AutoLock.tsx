import React, { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { AppState, View } from 'react-native';
import type { Services } from '@/services/services';
import { ServicesContext, useServices } from '@/services/services-context';
import { useSecureScreen } from './use-secure-screen';

const INACTIVITY_TIMEOUT_MS = 5 * 60_000;
const CHECK_INTERVAL_MS = 5000;

interface AutoLockProps {
  isActive?: boolean;
  onLock(): void;
  children: React.ReactNode;
}

/** Returns `services` with each call that opens a system dialog passed through `track`. */
function trackDialogs(
  services: Services,
  track: <Result>(dialog: Promise<Result>) => Promise<Result>,
): Services {
  const { filePicker, sharing, permissions, deviceAuthentication } = services;
  const overrides: Partial<Services> = {
    filePicker: {
      pickFiles: options => track(filePicker.pickFiles(options)),
      pickPhoto: () => track(filePicker.pickPhoto()),
      takePhoto: () => track(filePicker.takePhoto()),
    },
    sharing: {
      shareText: text => track(sharing.shareText(text)),
      shareFiles: files => track(sharing.shareFiles(files)),
      openUrl: url => sharing.openUrl(url),
    },
    permissions: {
      checkPermission: name => permissions.checkPermission(name),
      requestPermission: name => track(permissions.requestPermission(name)),
      openSettings: () => permissions.openSettings(),
    },
    deviceAuthentication: {
      hasBiometrics: () => deviceAuthentication.hasBiometrics(),
      authenticate: prompt => track(deviceAuthentication.authenticate(prompt)),
    },
  };
  // Spreading would run the getters that load native libraries lazily.
  return Object.create(services, Object.getOwnPropertyDescriptors(overrides));
}

/**
 * Calls `onLock` on background and after inactivity. Android reports a picker or a share sheet
 * as background too, so one that `children` opened is exempt.
 */
export function AutoLock({
  isActive = true,
  onLock,
  children,
}: AutoLockProps): React.JSX.Element {
  const services = useServices();
  const { screenPrivacy } = services;
  const openDialogCount = useRef(0);
  const lastTouchUptimeMs = useRef(0);
  const lockContent = useEffectEvent(onLock);
  useSecureScreen();

  const trackedServices = useMemo(
    () =>
      trackDialogs(services, dialog => {
        openDialogCount.current += 1;
        return dialog.finally(() => (openDialogCount.current -= 1));
      }),
    [services],
  );

  useEffect(() => {
    if (!isActive) {
      return;
    }
    lastTouchUptimeMs.current = screenPrivacy.getUptimeMs();
    const checkInactivity = (): void => {
      if (
        screenPrivacy.getUptimeMs() - lastTouchUptimeMs.current >=
        INACTIVITY_TIMEOUT_MS
      ) {
        lockContent();
      }
    };
    const interval = setInterval(checkInactivity, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', state =>
      state === 'background' && openDialogCount.current === 0
        ? lockContent()
        : checkInactivity(),
    );
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [isActive, screenPrivacy]);

  const recordTouch = (): boolean => {
    lastTouchUptimeMs.current = screenPrivacy.getUptimeMs();
    return false;
  };
  return (
    <ServicesContext.Provider value={trackedServices}>
      <View className="flex-1" onStartShouldSetResponderCapture={recordTouch}>
        {children}
      </View>
    </ServicesContext.Provider>
  );
}
