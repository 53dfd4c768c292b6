import { bluetooth } from './bluetooth';
import BlePeripheral from './specs/NativeBlePeripheral';

let mockState;

jest.mock('react-native-ble-plx', () => ({
  State: {
    Unknown: 'Unknown',
    PoweredOn: 'PoweredOn',
    Unsupported: 'Unsupported',
  },
  BleManager: class {
    onStateChange(listener) {
      ['Unknown', mockState].forEach(listener);
      return { remove() {} };
    }
  },
}));
jest.mock('./specs/NativeBlePeripheral', () => ({
  __esModule: true,
  default: {
    onConnect: () => ({ remove() {} }),
    startAdvertising: jest.fn(),
    stop: jest.fn(),
  },
}));

it.each([
  ['PoweredOff', 'bluetooth_off'],
  ['Unsupported', 'bluetooth_unsupported'],
])('reports the state %s as %s', async (state, expected) => {
  mockState = state;
  await expect(
    bluetooth.openLink(new AbortController().signal),
  ).rejects.toThrow(expected);
});

it('stops advertising after an abort', async () => {
  mockState = 'PoweredOn';
  const controller = new AbortController();
  BlePeripheral.startAdvertising.mockImplementation(async () =>
    controller.abort(),
  );
  await bluetooth.acceptLink(controller.signal).catch(() => {});
  expect(BlePeripheral.stop).toHaveBeenCalled();
});
