import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import type { DeviceAuthentication } from '@/services/device-security';
import NativeScreenPrivacy from './specs/NativeScreenPrivacy';

// Below this Android version, react-native-biometrics ignores `allowDeviceCredentials`.
const MIN_CREDENTIAL_API_LEVEL = 30;

export const deviceAuthentication: DeviceAuthentication = {
  hasBiometrics: async () =>
    (await new ReactNativeBiometrics().isSensorAvailable()).available,
  authenticate({ reason, cancelLabel, allowsDeviceCredential }) {
    if (
      allowsDeviceCredential &&
      Platform.OS === 'android' &&
      Platform.Version < MIN_CREDENTIAL_API_LEVEL
    ) {
      return NativeScreenPrivacy.confirmDeviceCredential(reason);
    }
    const biometrics = new ReactNativeBiometrics({
      allowDeviceCredentials: allowsDeviceCredential,
    });
    // The library rejects on a sensor lockout and on a missing enrolment.
    return biometrics
      .simplePrompt({ promptMessage: reason, cancelButtonText: cancelLabel })
      .then(
        ({ success }) => success,
        () => false,
      );
  },
};
