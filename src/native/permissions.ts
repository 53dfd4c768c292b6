import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  type PermissionStatus as NativeStatus,
  type Permission,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@/services/permissions';
import { checkBluetooth, requestBluetooth } from './bluetooth-permission';

const CHECKED_STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'unavailable',
};
const REQUESTED_STATUSES: Record<NativeStatus, PermissionStatus> = {
  ...CHECKED_STATUSES,
  denied: 'denied',
};

function getNativePermission(
  name: Exclude<PermissionName, 'bluetooth' | 'notifications'>,
): Permission {
  const { IOS, ANDROID } = PERMISSIONS;
  // Android's recognizer needs no permission beyond the microphone.
  const permissionByName =
    Platform.OS === 'ios'
      ? {
          camera: IOS.CAMERA,
          motion: IOS.MOTION,
          microphone: IOS.MICROPHONE,
          speech: IOS.SPEECH_RECOGNITION,
        }
      : {
          camera: ANDROID.CAMERA,
          motion: ANDROID.ACTIVITY_RECOGNITION,
          microphone: ANDROID.RECORD_AUDIO,
          speech: ANDROID.RECORD_AUDIO,
        };
  return permissionByName[name];
}

export const permissions: Permissions = {
  checkPermission: async name =>
    CHECKED_STATUSES[
      name === 'notifications'
        ? (await checkNotifications()).status
        : name === 'bluetooth'
        ? await checkBluetooth()
        : await check(getNativePermission(name))
    ],
  requestPermission: async name =>
    REQUESTED_STATUSES[
      name === 'notifications'
        ? (await requestNotifications(['alert', 'sound'])).status
        : name === 'bluetooth'
        ? await requestBluetooth()
        : await request(getNativePermission(name))
    ],
  openSettings: () => openSettings('application'),
};
