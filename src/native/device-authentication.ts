import ReactNativeBiometrics from 'react-native-biometrics';
import type { DeviceAuthentication } from '@/services/device-security';

export const deviceAuthentication: DeviceAuthentication = {
  hasBiometrics: async () =>
    (await new ReactNativeBiometrics().isSensorAvailable()).available,
  authenticate: ({ reason, cancelLabel, allowsDeviceCredential }) =>
    new ReactNativeBiometrics({
      allowDeviceCredentials: allowsDeviceCredential,
    })
      .simplePrompt({ promptMessage: reason, cancelButtonText: cancelLabel })
      // The library rejects on a sensor lockout and on a missing enrolment.
      .then(
        ({ success }) => success,
        () => false,
      ),
};
