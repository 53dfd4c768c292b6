import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/create-test-services';
import {
  createTestUser,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing/render-app';

const mockReleaseRecords = jest.fn();

// One mini-app whose records belong to the account.
jest.mock('@/mini-apps/registry', () => ({
  MINI_APPS: [
    {
      ...jest.requireActual('@/mini-apps/developer/json-formatter/manifest')
        .manifest,
      loadAccountData: async () => ({
        tags: [],
        countRecords: async () => ({ total: 3, unsent: 2 }),
        releaseRecords: mockReleaseRecords,
      }),
    },
  ],
}));

const NO_FAMILY = {
  id: null,
  ownerId: null,
  isActive: false,
  memberIds: [],
  members: [],
  invites: [],
  receivedInvites: [],
};

function openAccount(userOverrides = {}, familyOverrides = {}) {
  const services = createTestServices();
  services.server.setRoute('GET /family', { ...NO_FAMILY, ...familyOverrides });
  return renderApp({
    path: 'account',
    user: createTestUser(userOverrides),
    services,
  });
}

it('shows the end of a cancelled subscription', async () => {
  await openAccount({
    planId: 'pro',
    willRenew: false,
    renewsAt: '2027-04-02T12:00:00Z',
  });
  expect(await screen.findByText('Pro ends')).toBeTruthy();
});

it('saves a new name', async () => {
  const { server } = await openAccount();
  server.setRoute('PATCH /me', ({ body }) => createTestUser(body));
  await pressButton('Change name');
  await typeText('Name', ' Zoë ');
  await pressButton('Save');
  expect(await screen.findByText('Zoë')).toBeTruthy();
});

it('names the store of a subscription from another platform', async () => {
  await openAccount({ planId: 'pro', subscriptionStore: 'google' });
  await pressButton('Manage subscription');
  expect(await screen.findByText(/through Google Play/)).toBeTruthy();
});

it('tells a paying invitee how to cancel', async () => {
  const owner = { id: 'owner', email: 'lea@sundry.test', displayName: 'Lea' };
  await openAccount(
    { planId: 'starter' },
    { receivedInvites: [{ id: 'invite', owner }] },
  );
  expect(await screen.findByText(/You also pay for Starter/)).toBeTruthy();
});

it('shows an invalid address under the invite field', async () => {
  const { server } = await openAccount({ planId: 'premium' });
  server.setRoute('POST /family/invites', { code: 'invalid_request' }, 400);
  await pressButton('Invite by email');
  await pressButton('Send invite');
  expect(await screen.findByText(/Enter an email address/)).toBeTruthy();
});

it('warns that a subscription outlives the account', async () => {
  await openAccount({ planId: 'pro' });
  await pressButton('Delete account');
  expect(
    await screen.findByText(/doesn't cancel your subscription/),
  ).toBeTruthy();
});

describe('with records that belong to the account', () => {
  beforeEach(() => mockReleaseRecords.mockClear());

  it('warns of unsent notes before signing out', async () => {
    await openAccount();
    await pressButton('Sign out');
    expect(await screen.findByText("2 notes haven't synced")).toBeTruthy();
  });

  it.each([
    [true, 'keep'],
    [false, 'erase'],
  ])(
    'with "Keep notes" set to %s, releases them with %s',
    async (isOn, expected) => {
      const { server } = await openAccount();
      server.setRoute('DELETE /me', null, 204);
      await pressButton('Delete account');
      const toggle = await screen.findByLabelText('Keep notes on this phone');
      await act(async () => fireEvent(toggle, 'valueChange', isOn));
      await pressButton('Delete for good');
      await screen.findByText('Your account was deleted');
      expect(mockReleaseRecords).toHaveBeenCalledWith(
        expect.objectContaining({ userId: createTestUser().id }),
        expected,
      );
    },
  );

  it('leaves them alone when the deletion fails', async () => {
    await openAccount();
    await pressButton('Delete account');
    await pressButton('Delete for good');
    await screen.findByText(/can't be reached/);
    expect(mockReleaseRecords).not.toHaveBeenCalled();
  });
});
