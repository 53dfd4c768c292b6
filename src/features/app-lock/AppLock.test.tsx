import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestServices } from '../../../dev/testing/create-test-services';
import {
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing/render-app';
import { APP_PIN, savePin, verifyPin } from './pin';

const listeners = new Set();
beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...listeners].forEach(listener => listener(state)));
}

async function enterPin(pin) {
  for (const key of [...pin, 'Continue']) {
    await pressButton(key);
  }
}

async function renderLockedApp(biometrics = 'succeed') {
  const services = createTestServices();
  services.deviceAuthentication.biometrics = biometrics;
  await savePin(services, APP_PIN, '2468');
  await renderApp({ path: 'apps/password-manager', services });
  return services;
}

const findContent = () => screen.findByText('No passwords yet');

it('starts again when the confirmation differs', async () => {
  await renderApp({ path: 'apps/password-manager' });
  await enterPin('2468');
  await enterPin('2469');
  expect(screen.getByText("The PINs didn't match. Start again.")).toBeTruthy();
});

it('opens with the PIN when biometrics fail', async () => {
  await renderLockedApp('fail');
  await enterPin('2468');
  expect(await findContent()).toBeTruthy();
});

it('hides the app from screenshots', async () => {
  const { screenPrivacy } = await renderLockedApp();
  await findContent();
  expect(screenPrivacy.isSecure).toBe(true);
});

it('locks on background', async () => {
  await renderLockedApp();
  await findContent();
  await setAppState('background');
  expect(screen.queryByText('No passwords yet')).toBeNull();
});

it('locks after five idle minutes', async () => {
  const services = await renderLockedApp();
  await findContent();
  services.deviceAuthentication.biometrics = 'fail';
  services.screenPrivacy.uptimeOffsetMs += 300_000;
  await setAppState('active');
  expect(await screen.findByText('Enter your PIN')).toBeTruthy();
});

it('keeps typed text through a lock', async () => {
  await renderLockedApp();
  await pressButton('Add password');
  await typeText('Username', 'mia');
  await setAppState('background');
  await setAppState('active');
  expect(await screen.findByDisplayValue('mia')).toBeTruthy();
});

it('stays open behind its own picker', async () => {
  const services = await renderLockedApp();
  services.filePicker.pickFiles = () => new Promise(() => {});
  fireEvent.press(await screen.findByText('Import passwords'));
  await setAppState('background');
  expect(screen.getByText('No passwords yet')).toBeTruthy();
});

it('resets a forgotten PIN with the device credential', async () => {
  const services = await renderLockedApp('unavailable');
  await pressButton('Forgot PIN?');
  await enterPin('1357');
  await enterPin('1357');
  expect((await verifyPin(services, APP_PIN, '1357')).isCorrect).toBe(true);
});

it('refuses a reset without the device credential', async () => {
  const services = await renderLockedApp('unavailable');
  services.deviceAuthentication.knowsDeviceCredential = false;
  await pressButton('Forgot PIN?');
  expect(screen.queryByText('Choose a PIN')).toBeNull();
});
