import { act, screen } from '@testing-library/react-native';
import { MINI_APPS } from '@/mini-apps/registry';
import { createTestServices } from '../../dev/testing/create-test-services';
import {
  createTestUser,
  pressButton,
  renderApp,
  typeText,
} from '../../dev/testing/render-app';

afterEach(() => jest.restoreAllMocks());

async function openCodeScreen() {
  const services = await renderApp({ isOnboarded: false });
  services.server.setRoute('POST /auth/code', null, 204);
  await typeText('Email', ' Mia@Sundry.test ');
  await pressButton('Send code');
  return services;
}

describe('sign-in', () => {
  it('keeps the token in the keychain only', async () => {
    const { server, storage } = await openCodeScreen();
    server.setRoute('POST /auth/verify', { token: 'secret-token' });
    server.setRoute('GET /me', createTestUser());
    await typeText('Code', '123 456');
    await screen.findByRole('button', { name: 'Open menu' });
    expect(
      [...storage.items].filter(([, value]) => value.includes('secret-token')),
    ).toEqual([['keychain:session-token', 'secret-token']]);
  });

  it('explains a locked code', async () => {
    const { server } = await openCodeScreen();
    server.setRoute('POST /auth/verify', { code: 'code_locked' }, 429);
    await typeText('Code', '123456');
    expect(
      await screen.findByText(/Too many wrong attempts/),
    ).toBeOnTheScreen();
  });

  it('offers a resend after 60 seconds', async () => {
    const { clock } = await openCodeScreen();
    await screen.findByText(/Resend code in/);
    clock.setNow(new Date(clock.getNow().getTime() + 60_000));
    expect(
      await screen.findByRole('button', { name: 'Resend code' }),
    ).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('finds a tool by a keyword', async () => {
    await renderApp();
    await typeText(/^Search/, 'lease');
    expect(
      await screen.findByRole('button', { name: 'Contract Analyzer, locked' }),
    ).toBeOnTheScreen();
  });

  it('filters the grid by category', async () => {
    await renderApp();
    await pressButton('Developer', 'radio');
    expect(
      screen.queryByRole('button', { name: /Contract Analyzer/ }),
    ).toBeNull();
  });

  it('stores the order of Favorites', async () => {
    const { keyValueStore } = await renderApp();
    await pressButton('Edit');
    await pressButton('Add Email Composer');
    await pressButton('Add JSON Formatter');
    await pressButton('Move JSON Formatter up');
    expect(
      JSON.parse(await keyValueStore.getItem('preferences'))[
        'catalog.favoriteIds'
      ],
    ).toEqual(['json-formatter', 'email-composer']);
  });

  it('announces the end of the trial two days before', async () => {
    await renderApp({
      user: createTestUser({
        effectivePlanId: 'pro',
        trialEndsAt: '2027-03-17T10:00:00Z',
      }),
    });
    expect(await screen.findByText(/trial ends in 2 days/)).toBeOnTheScreen();
  });
});

it('opens a paid tool offline from the cached user', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  await renderApp({
    path: 'apps/contract-analyzer',
    user: createTestUser({ planId: 'pro' }),
    services,
  });
  expect(
    await screen.findByRole('button', { name: 'Generate' }),
  ).toBeDisabled();
});

it('opens the mini-app of a tapped notification', async () => {
  const { notifications } = await renderApp();
  await act(async () =>
    notifications.tapNotification({ target: { miniAppId: 'json-formatter' } }),
  );
  expect(await screen.findByLabelText('Input')).toBeOnTheScreen();
});

it("confines a crash to its mini-app's screen", async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(
      MINI_APPS.find(({ id }) => id === 'json-formatter'),
      'loadScreen',
    )
    .mockResolvedValue(() => {
      throw new Error('crash');
    });
  await renderApp({ path: 'apps/json-formatter' });
  expect(
    await screen.findByText('This tool ran into a problem'),
  ).toBeOnTheScreen();
});

it('switches the language at once', async () => {
  await renderApp({ path: 'settings' });
  await pressButton('Deutsch', 'radio');
  expect(
    await screen.findByRole('heading', { name: 'Einstellungen' }),
  ).toBeOnTheScreen();
});

it('offers a fresh start when the database has lost its key', async () => {
  const services = createTestServices();
  services.crashReporter.reportError.mockImplementation(() => {});
  await services.sqlDriver.openDatabase();
  await renderApp({ services });
  expect(
    await screen.findByRole('button', { name: 'Start fresh' }),
  ).toBeOnTheScreen();
});
