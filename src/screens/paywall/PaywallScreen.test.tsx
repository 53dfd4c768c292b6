import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/create-test-services';
import {
  createTestUser,
  pressButton,
  renderApp,
} from '../../../dev/testing/render-app';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

const USER = createTestUser();

/** The server grants the plan of each submitted proof. */
function createServices() {
  const services = createTestServices();
  let user = USER;
  services.server.setRoute('GET /me', () => user);
  services.server.setRoute('POST /billing/purchases', ({ body }) => {
    user = createTestUser({ planId: body.proof.split(':')[0] });
  });
  return services;
}

function openLockedTool(services = createServices()) {
  return renderApp({ path: 'apps/contract-analyzer', user: USER, services });
}

async function buyPro() {
  await screen.findByText('$6.99');
  await pressButton('Continue with Pro');
  await pressButton('Subscribe for $6.99 a month');
}

async function expectToolToOpen() {
  expect(await screen.findByRole('button', { name: 'Generate' })).toBeTruthy();
}

it('preselects the plan that includes the tool, with its price', async () => {
  await openLockedTool();
  await screen.findByText('$6.99');
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /^Pro.*\$6\.99/,
  );
});

it('opens the tool after a purchase', async () => {
  await openLockedTool();
  await buyPro();
  await expectToolToOpen();
});

it.each([
  ['cancel', /Purchase cancelled/],
  ['failure', /didn't go through/],
  ['pending', /waiting for approval/],
])('explains the outcome %s', async (outcome, expected) => {
  const { billing } = await openLockedTool();
  billing.outcome = outcome;
  await buyPro();
  expect(await screen.findByText(expected)).toBeTruthy();
});

it('opens the tool when a pending payment is approved', async () => {
  const { billing } = await openLockedTool();
  billing.outcome = 'pending';
  await buyPro();
  await act(() => billing.approvePendingPurchase());
  await expectToolToOpen();
});

it.each([
  ['purchase_taken', /another Sundry account/],
  ['purchase_invalid', /couldn't verify/],
  ['provider_error', /couldn't activate your plan yet/],
])('leaves a purchase unfinished after %s', async (code, expected) => {
  const { billing, server } = await openLockedTool();
  server.setRoute('POST /billing/purchases', { code }, 400);
  await buyPro();
  await screen.findByText(expected);
  expect((await billing.getEntitlement()).isFinished).toBe(false);
});

it('finishes an unfinished purchase at launch', async () => {
  const services = createServices();
  await services.billing.setEntitlement('pro', USER.id);
  await openLockedTool(services);
  await waitFor(async () =>
    expect((await services.billing.getEntitlement()).isFinished).toBe(true),
  );
});

it('restores a subscription', async () => {
  const { billing } = await openLockedTool();
  await screen.findByText('$6.99');
  await billing.setEntitlement('pro', USER.id, true);
  await pressButton('Restore');
  await expectToolToOpen();
});

it('says when there is nothing to restore', async () => {
  await openLockedTool();
  await pressButton('Restore');
  expect(await screen.findByText(/has no Sundry subscription/)).toBeTruthy();
});

it('disables buying while offline', async () => {
  const { network } = await openLockedTool();
  await screen.findByText('$6.99');
  await act(async () => network.setOnline(false));
  expect(
    screen.getByRole('button', { name: 'Continue with Pro' }),
  ).toBeDisabled();
});

it('loads the prices again after the store was unreachable', async () => {
  const services = createServices();
  services.billing.prices = null;
  await openLockedTool(services);
  await screen.findByText(/store can't be reached/);
  services.billing.prices = { pro: '6,99 €' };
  await pressButton('Try again');
  expect(await screen.findByText('6,99 €')).toBeTruthy();
});

it('opens the configured terms', async () => {
  const { sharing, config } = await openLockedTool();
  await pressButton('Terms', 'link');
  expect(sharing.openUrl).toHaveBeenCalledWith(config.termsUrl);
});
