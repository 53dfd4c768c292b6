import { act, screen, waitFor } from '@testing-library/react-native';
import { APP_PIN, savePin } from '@/features/app-lock/pin';
import { createTestContext } from '../../../../dev/testing/create-test-services';
import { pressButton, renderApp } from '../../../../dev/testing/render-app';
import { normalizeAccount } from './otp';
import { addAccounts, readSecrets } from './repository';

const SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

async function renderAccounts() {
  const context = await createTestContext();
  await savePin(context.services, APP_PIN, '2468');
  await addAccounts(
    context,
    [{ issuer: 'VPN', type: 'hotp' }, { issuer: 'Bank' }].map(fields =>
      normalizeAccount({ label: '', secret: SECRET, ...fields }),
    ),
  );
  jest.spyOn(context.services.secretStore, 'getSecret');
  await renderApp({ path: 'apps/authenticator', services: context.services });
  await screen.findByText('755 224');
  return context;
}

/** A transfer code with one account, as part `index` of two. */
function createTransferLink(index) {
  const payload = Buffer.from([
    10,
    9,
    10,
    4,
    1,
    2,
    3,
    index,
    18,
    1,
    65 + index,
    24,
    2,
    32,
    index,
    40,
    7,
  ]);
  return `otpauth-migration://offline?data=${encodeURIComponent(
    payload.toString('base64'),
  )}`;
}

it('reads the keychain once for all accounts', async () => {
  const { services } = await renderAccounts();
  expect(
    services.secretStore.getSecret.mock.calls.filter(([name]) =>
      name.startsWith('authenticator'),
    ),
  ).toHaveLength(1);
});

it('copies a code as a secret for one minute', async () => {
  const { services } = await renderAccounts();
  await pressButton(/755 224/);
  expect(services.screenPrivacy.lastCopy).toEqual({
    text: '755224',
    lifetimeMs: 60_000,
  });
});

it('advances a counter', async () => {
  await renderAccounts();
  await pressButton('Next code for VPN');
  expect(await screen.findByText('287 082')).toBeTruthy();
});

it('removes the secret of a deleted account', async () => {
  const context = await renderAccounts();
  for (const name of [
    'More',
    'Edit accounts',
    'Edit VPN',
    'Delete account',
    'Delete',
  ]) {
    await pressButton(name);
  }
  await waitFor(async () =>
    expect(Object.keys(await readSecrets(context))).toHaveLength(1),
  );
});

it('collects every code of a transfer before the preview', async () => {
  const { services } = await renderAccounts();
  await pressButton('Add');
  await pressButton('Scan a QR code');
  await waitFor(() => expect(services.camera.isActive).toBe(true));
  for (const index of [0, 0, 1]) {
    await act(async () => services.camera.showCode(createTransferLink(index)));
  }
  expect(await screen.findByText('Add 2 accounts')).toBeTruthy();
});
