import { act, screen, waitFor } from '@testing-library/react-native';
import { setPendingContent } from '@/features/catalog/shared-content';
import {
  createTestContext,
  createTestServices,
} from '../../../../dev/testing/create-test-services';
import { FakeNotesServer } from '../../../../dev/testing/fake-notes-server';
import {
  createTestUser,
  pressButton,
  renderApp,
  typeText,
} from '../../../../dev/testing/render-app';
import { saveNote } from './repository';

const user = createTestUser();
const SYNC_TIMEOUT = { timeout: 10_000 };

async function openWithNote(ownerId, isOnline = true) {
  const services = createTestServices();
  const server = new FakeNotesServer();
  services.server.setRoute('POST /sync/notes', ({ body }) =>
    server.handleRequest(body),
  );
  services.network.setOnline(isOnline);
  const { database, now } = await createTestContext(services);
  await saveNote(database, { ownerId, id: 'n1', body: 'Diary', tags: [] }, now);
  await renderApp({ path: 'apps/notes', services, user });
  return { services, server };
}

it('saves a note that is closed right after typing', async () => {
  await renderApp({ path: 'apps/notes' });
  await pressButton('Add');
  await typeText('Note text', 'Call Anna');
  await pressButton('Back');
  expect(
    await screen.findByRole('button', { name: /Call Anna/ }),
  ).toBeOnTheScreen();
});

it('explains that a note over 1 MB cannot be saved', async () => {
  await renderApp({ path: 'apps/notes' });
  await pressButton('Add');
  await typeText('Note text', 'x'.repeat(1024 * 1024 + 1));
  await pressButton('Back');
  expect(await screen.findByText(/over 1 MB/)).toBeOnTheScreen();
});

it('saves sent text as a note', async () => {
  setPendingContent('notes', { type: 'text', text: 'Sent text' });
  await renderApp({ path: 'apps/notes' });
  expect(await screen.findByText('Saved', {}, SYNC_TIMEOUT)).toBeOnTheScreen();
});

it('pushes the queue of an earlier launch when the connection returns', async () => {
  const { services, server } = await openWithNote(user.id, false);
  await screen.findByText("You're offline. 1 change will sync later.");
  await act(async () => services.network.setOnline(true));
  await screen.findByText('All notes synced', {}, SYNC_TIMEOUT);
  expect(server.listNotes()).toMatchObject([{ body: 'Diary' }]);
});

it("neither shows nor sends another account's notes", async () => {
  const { server } = await openWithNote('another-user');
  await screen.findByText('All notes synced', {}, SYNC_TIMEOUT);
  expect([screen.queryByText('Diary'), server.listNotes()]).toEqual([null, []]);
});

it('shows a pulled version in an open editor without changes', async () => {
  const { services, server } = await openWithNote(user.id, false);
  await pressButton(/Diary/);
  await screen.findByLabelText('Note text');
  server.handleRequest({
    notes: [
      {
        id: 'n1',
        body: 'Remote',
        tags: [],
        updatedAt: '2028-01-01T00:00:00Z',
        deleted: false,
      },
    ],
  });
  await act(async () => services.network.setOnline(true));
  await waitFor(
    () =>
      expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Remote'),
    SYNC_TIMEOUT,
  );
});

it('offers no checkbox for a checklist inside a code block', async () => {
  setPendingContent('notes', {
    type: 'text',
    text: '```\n- [ ] code\n```\n\n1. [x] item',
  });
  await renderApp({ path: 'apps/notes' });
  expect(await screen.findByRole('checkbox')).toHaveAccessibleName('item');
});

it('opens only web and mail links from the preview', async () => {
  setPendingContent('notes', {
    type: 'text',
    text: '- [call](tel:1) [site](https://sundry.test)',
  });
  const { sharing } = await renderApp({ path: 'apps/notes' });
  await pressButton('call', 'link');
  await pressButton('site', 'link');
  expect(sharing.openUrl.mock.calls).toEqual([['https://sundry.test']]);
});
