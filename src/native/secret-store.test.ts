import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secretStore } from './secret-store';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
}));

it('stores an item for this device only', async () => {
  await secretStore.setSecret('name', 'value');
  expect(setGenericPassword.mock.calls[0][2].accessible).toBe(
    'AccessibleWhenUnlockedThisDeviceOnly',
  );
});

it('does not report a read error as a missing item', async () => {
  getGenericPassword.mockRejectedValue(new Error('locked'));
  await expect(secretStore.getSecret('name')).rejects.toThrow('locked');
});
