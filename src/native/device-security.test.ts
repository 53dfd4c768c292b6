import { Platform } from 'react-native';
import { deviceAuthentication } from './device-authentication';
import { screenPrivacy } from './screen-privacy';
import NativeScreenPrivacy from './specs/NativeScreenPrivacy';

const mockPrompt = jest.fn();
jest.mock(
  'react-native-biometrics',
  () =>
    class {
      constructor(options) {
        this.simplePrompt = prompt => mockPrompt({ ...options, ...prompt });
      }
    },
);
jest.mock('./specs/NativeScreenPrivacy', () => ({
  setSecure: jest.fn(),
  copySecret: jest.fn(),
  confirmDeviceCredential: jest.fn(async () => true),
  getUptimeMs: () => 1234,
}));

const PROMPT = {
  reason: 'Unlock',
  cancelLabel: 'Cancel',
  allowsDeviceCredential: true,
};

it('offers the device credential when the prompt allows it', async () => {
  mockPrompt.mockResolvedValue({ success: true });
  expect(await deviceAuthentication.authenticate(PROMPT)).toBe(true);
  expect(mockPrompt).toHaveBeenCalledWith(
    expect.objectContaining({ allowDeviceCredentials: true }),
  );
});

it('treats a sensor lockout as a failed authentication', async () => {
  mockPrompt.mockRejectedValue(new Error('Too many attempts'));
  expect(await deviceAuthentication.authenticate(PROMPT)).toBe(false);
});

it('passes the lifetime of a copied secret to the module', async () => {
  await screenPrivacy.copySecret('secret', 60_000);
  expect(NativeScreenPrivacy.copySecret).toHaveBeenCalledWith('secret', 60_000);
});

it('reads the uptime from the module', () => {
  expect(screenPrivacy.getUptimeMs()).toBe(1234);
});

it('asks the module for the device credential on Android 10', async () => {
  const osProperty = jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  await deviceAuthentication.authenticate(PROMPT);
  osProperty.restore();
  expect(NativeScreenPrivacy.confirmDeviceCredential).toHaveBeenCalledWith(
    'Unlock',
  );
});
