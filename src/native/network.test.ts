import { addEventListener } from '@react-native-community/netinfo';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as online=%s', (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribeToConnectivity(listener);
  addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expected);
});

it('sends the token in a header', () => {
  global.WebSocket = jest.fn();
  network.openSocket('wss://sundry.test/jobs', 'token', jest.fn());
  expect(WebSocket).toHaveBeenCalledWith('wss://sundry.test/jobs', null, {
    headers: { Authorization: 'Bearer token' },
  });
});
