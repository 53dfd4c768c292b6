import fc from 'fast-check';
import { AppError } from '@/lib/errors';
import { createTestContext } from '../../../../../dev/testing/create-test-services';
import { FakeNotesServer } from '../../../../../dev/testing/fake-notes-server';
import { listHistory } from '../history';
import {
  countNotes,
  getNote,
  listNotes,
  listNoteSummaries,
  purgeTrash,
  saveNote,
  setNoteDeleted,
} from '../repository';
import { noteHistory, notes } from '../schema';
import { compareVersions } from './compare-versions';
import { runSync } from './run-sync';

const ownerId = 'user';
const START = '2027-01-01T00:00:00Z';
const atTime = time => `2027-02-10T${time}Z`;
const mapBodies = list =>
  Object.fromEntries(
    list.filter(note => !note.deleted).map(note => [note.id, note.body]),
  );

async function createDevice(server) {
  const { database, services } = await createTestContext();
  return {
    database,
    async editNote(id, body, clock = START) {
      const stored = await getNote(database, { ownerId, id });
      await saveNote(
        database,
        { ownerId, id, body, tags: [], baseUpdatedAt: stored?.updatedAt },
        new Date(clock),
      );
    },
    deleteNote: (id, clock) =>
      setNoteDeleted(database, { ownerId, id }, true, new Date(clock)),
    syncNotes: (sendRequest = server.handleRequest, onProgress?) =>
      runSync({
        database,
        keyValueStore: services.keyValueStore,
        ownerId,
        sendRequest,
        onProgress,
      }),
    getBodies: async () => mapBodies(await listNotes(database, { ownerId })),
    getHistory: async id =>
      (await listHistory(database, { ownerId, id })).map(
        version => version.body,
      ),
  };
}

/** Two devices that have synced the notes `ids`, each with the body "original". */
async function setUpDevices(...ids) {
  const server = new FakeNotesServer();
  const A = await createDevice(server);
  const B = await createDevice(server);
  for (const id of ids) {
    await A.editNote(id, 'original');
  }
  const syncInOrder = async order => {
    for (const name of order) {
      await { A, B }[name].syncNotes();
    }
  };
  await syncInOrder('AB');
  const expectEverywhere = async bodies =>
    expect([
      await A.getBodies(),
      await B.getBodies(),
      mapBodies(server.listNotes()),
    ]).toEqual([bodies, bodies, bodies]);
  return { server, A, B, syncInOrder, expectEverywhere };
}

it.each([
  [{ body: 'z' }, { body: 'a', updatedAt: 2 }],
  [{ body: 'z', deleted: true }, { body: 'a' }],
  [{ body: '\uff5e' }, { body: '\u{1f600}' }],
  [{ body: 'a', tags: ['z'] }, { body: 'ab' }],
  [{ tags: ['a'] }, { tags: ['a', 'b'] }],
])('ranks %j below %j, as the server does', (loser, winner) => {
  const note = { body: '', tags: [], updatedAt: 1, deleted: false };
  expect(
    compareVersions({ ...note, ...loser }, { ...note, ...winner }),
  ).toBeLessThan(0);
});

it.each(['ABA', 'BAB'])(
  'breaks a tie the same way in the order %s',
  async order => {
    const { A, B, syncInOrder, expectEverywhere } = await setUpDevices('n1');
    await A.editNote('n1', 'from A', atTime('10:00:00'));
    await B.editNote('n1', 'from B', atTime('10:00:00'));
    await syncInOrder(order);
    await expectEverywhere({ n1: 'from B' });
  },
);

it.each(['ABA', 'BAB'])(
  'keeps the losing text on its device in the order %s',
  async order => {
    const { A, B, syncInOrder } = await setUpDevices('n1');
    await A.editNote('n1', 'loser', atTime('10:00:00'));
    await B.editNote('n1', 'winner', atTime('10:01:00'));
    await syncInOrder(order);
    expect(await A.getHistory('n1')).toEqual(['loser']);
  },
);

it('lets an edit supersede a version from a clock that is a year ahead', async () => {
  const { A, B, syncInOrder, expectEverywhere } = await setUpDevices('n1');
  await A.editNote('n1', 'from A', '2028-02-10T10:00:00Z');
  await syncInOrder('AB');
  await B.editNote('n1', 'from B after reading A', atTime('10:05:00'));
  await syncInOrder('BA');
  await expectEverywhere({ n1: 'from B after reading A' });
});

it('ranks tombstones by updatedAt like edits', async () => {
  const { A, B, syncInOrder, expectEverywhere } = await setUpDevices(
    'n1',
    'n2',
  );
  await A.deleteNote('n1', atTime('10:00:00'));
  await B.editNote('n1', 'edited after delete', atTime('10:01:00'));
  await B.editNote('n2', 'edited before delete', atTime('10:02:00'));
  await A.deleteNote('n2', atTime('10:03:00'));
  await syncInOrder('ABA');
  await expectEverywhere({ n1: 'edited after delete' });
});

it('keeps text typed while a request is in flight', async () => {
  const { server, A, syncInOrder, expectEverywhere } = await setUpDevices('n1');
  await A.editNote('n1', 'milk', atTime('10:00:00'));
  const sendRequest = jest
    .fn(server.handleRequest)
    .mockImplementationOnce(async request => {
      const reply = server.handleRequest(request);
      await A.editNote('n1', 'milk, eggs', atTime('10:00:02'));
      return reply;
    });
  await A.syncNotes(sendRequest);
  await syncInOrder('AB');
  await expectEverywhere({ n1: 'milk, eggs' });
});

it('merges a device that returns after months', async () => {
  const { A, B, syncInOrder, expectEverywhere } = await setUpDevices(
    'n1',
    'n2',
  );
  await B.editNote('n3', 'written offline in January', '2027-01-05T09:00:00Z');
  await A.deleteNote('n1', '2027-02-01T09:00:00Z');
  await A.editNote('n2', 'current', '2027-03-01T09:00:00Z');
  await syncInOrder('ABA');
  await expectEverywhere({ n2: 'current', n3: 'written offline in January' });
});

it('pushes everything after the server is restored from a backup', async () => {
  const { server, A, B, syncInOrder, expectEverywhere } = await setUpDevices(
    'n1',
  );
  await A.editNote('n2', 'after backup');
  await syncInOrder('A');
  server.restoreBackup(1);
  await B.editNote('n3', 'after restore');
  await syncInOrder('BAB');
  await expectEverywhere({
    n1: 'original',
    n2: 'after backup',
    n3: 'after restore',
  });
});

it('erases a purged note and its history on the other device', async () => {
  const { A, B, syncInOrder } = await setUpDevices('n1');
  await B.editNote('n1', 'secret');
  await syncInOrder('BA');
  await B.deleteNote('n1', START);
  await purgeTrash(B.database, { ownerId });
  await syncInOrder('BA');
  expect(
    await listNoteSummaries(A.database, { ownerId, isTrash: true }, 10),
  ).toEqual([]);
});

it('keeps an unsent edit that loses to a purge', async () => {
  const { A, B, syncInOrder } = await setUpDevices('n1');
  await B.editNote('n1', 'unsent', atTime('10:00:00'));
  await A.deleteNote('n1', atTime('10:01:00'));
  await purgeTrash(A.database, { ownerId });
  await syncInOrder('AB');
  expect(await B.getHistory('n1')).toEqual(['unsent']);
});

it('syncs the other notes when the server rejects one', async () => {
  const { server, A, B, syncInOrder } = await setUpDevices();
  server.rejectedBody = 'invalid';
  await A.editNote('n1', 'invalid');
  await A.editNote('n2', 'valid');
  await syncInOrder('AB');
  expect(await B.getBodies()).toEqual({ n2: 'valid' });
  expect(await countNotes(A.database, ownerId)).toMatchObject({
    unsent: 0,
    rejected: 1,
  });
});

it('isolates a note that a proxy refuses with 413', async () => {
  const { server, A } = await setUpDevices();
  for (const id of ['n1', 'n2', 'n3']) {
    await A.editNote(id, id);
  }
  await A.syncNotes(request =>
    request.notes.some(note => note.id === 'n2')
      ? Promise.reject(new AppError('file_too_large', { status: 413 }))
      : server.handleRequest(request),
  );
  expect(mapBodies(server.listNotes())).toEqual({ n1: 'n1', n3: 'n3' });
});

it('reports progress page by page', async () => {
  const { server } = await setUpDevices('n1', 'n2', 'n3');
  server.pageSize = 2;
  const onProgress = jest.fn();
  await (await createDevice(server)).syncNotes(undefined, onProgress);
  expect(onProgress.mock.calls).toEqual([
    [{ doneCount: 2, totalCount: 3 }],
    [{ doneCount: 3, totalCount: 3 }],
  ]);
});

it('converges on three devices without losing text', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom(
      'edit',
      'edit',
      'edit',
      'delete',
      'sync',
      'sync',
      'dropReply',
      'restore',
    ),
    deviceIndex: fc.nat(2),
    id: fc.constantFrom('n1', 'n2', 'n3'),
    clock: fc.constantFrom(
      '2001-01-01T00:00:00Z',
      START,
      atTime('10:00:00'),
      '2040-01-01T00:00:00Z',
    ),
  });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 60 }),
    async steps => {
      const server = new FakeNotesServer();
      server.pageSize = 2;
      const devices = [
        await createDevice(server),
        await createDevice(server),
        await createDevice(server),
      ];
      // An edit appends a unique word, so a word can only disappear through a lost version.
      const wordsByDevice = devices.map(() => []);
      for (const [
        index,
        { action, deviceIndex, id, clock },
      ] of steps.entries()) {
        const device = devices[deviceIndex];
        if (action === 'edit') {
          const stored = await getNote(device.database, { ownerId, id });
          await device.editNote(id, `${stored?.body ?? ''} w${index}`, clock);
          wordsByDevice[deviceIndex].push(`w${index}`);
        } else if (action === 'delete') {
          await device.deleteNote(id, clock);
        } else if (action === 'sync') {
          await device.syncNotes();
        } else if (action === 'restore') {
          server.restoreBackup(Math.floor(server.writes.length / 2));
        } else {
          const dropReply = request => {
            server.handleRequest(request);
            throw new AppError('timeout');
          };
          await expect(device.syncNotes(dropReply)).rejects.toThrow('timeout');
        }
      }
      for (const device of [...devices, ...devices]) {
        await device.syncNotes();
      }
      for (const [index, { database, getBodies }] of devices.entries()) {
        expect(await getBodies()).toEqual(mapBodies(server.listNotes()));
        const rows = [
          ...(await database.select().from(notes)),
          ...(await database.select().from(noteHistory)),
        ];
        expect(rows.flatMap(row => row.body.split(' '))).toEqual(
          expect.arrayContaining(wordsByDevice[index]),
        );
      }
    },
  );
  await fc.assert(property, { seed: 20270210, numRuns: 40 });
});
