import { Platform } from 'react-native';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';

const ANDROID_12_API_LEVEL = 31;

function listPermissions(): Permission[] {
  const { IOS, ANDROID } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return [IOS.BLUETOOTH];
  }
  // Before Android 12, scanning needs the location permission.
  return Number(Platform.Version) < ANDROID_12_API_LEVEL
    ? [ANDROID.ACCESS_FINE_LOCATION]
    : [
        ANDROID.BLUETOOTH_SCAN,
        ANDROID.BLUETOOTH_CONNECT,
        ANDROID.BLUETOOTH_ADVERTISE,
      ];
}

function combineStatuses(
  statuses: Record<string, PermissionStatus>,
): PermissionStatus {
  return (
    Object.values(statuses).find(status => status !== 'granted') ?? 'granted'
  );
}

export async function checkBluetooth(): Promise<PermissionStatus> {
  return combineStatuses(await checkMultiple(listPermissions()));
}

export async function requestBluetooth(): Promise<PermissionStatus> {
  return combineStatuses(await requestMultiple(listPermissions()));
}
