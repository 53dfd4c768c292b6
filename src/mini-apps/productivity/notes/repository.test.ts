import { createTestContext } from '../../../../dev/testing/create-test-services';
import { accountDataSource, exportSource, searchNotes } from './contributions';
import { listHistory } from './history';
import { MAX_BODY_BYTES } from './note-text';
import { transferNotes } from './ownership';
import { getNote, listNotes, listTags, saveNote } from './repository';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

function addNote(id, body, ownerId = '', tags = []) {
  return saveNote(context.database, { ownerId, id, body, tags }, context.now);
}

async function listIds(filter) {
  return (await listNotes(context.database, { ownerId: '', ...filter }))
    .map(note => note.id)
    .sort();
}

describe.each([
  [
    ['Vidéo du café', 'vide\u0301o notes', 'VIDEO call', 'Hauptstraße 5'],
    { video: '012', vidéo: '012', strasse: '3', 'cafe video': '0' },
  ],
  [
    ['明天去北京开会', '東京でラーメン', 'ＡＢＣ１２３', 'かき'],
    { 北京: '0', 京: '01', ﾗｰﾒﾝ: '1', abc123: '2', かぎ: '' },
  ],
])('a search in %j', (bodies, idsByQuery) => {
  it.each(Object.entries(idsByQuery))('for %s finds %s', async (query, ids) => {
    for (const [index, body] of bodies.entries()) {
      await addNote(String(index), body);
    }
    expect(await listIds({ query })).toEqual([...ids]);
  });
});

it('filters by a whole tag', async () => {
  await addNote('a', 'A', '', ['work']);
  await addNote('b', 'B', '', ['workout']);
  expect(await listIds({ tag: 'work' })).toEqual(['a']);
});

it('lists the most used tag first', async () => {
  await addNote('a', 'A', '', ['home', '#work ']);
  await addNote('b', 'B', '', ['work']);
  expect(await listTags(context.database, '', 10)).toEqual(['work', 'home']);
});

it('refuses a body over 1 MB of UTF-8', () =>
  expect(addNote('a', 'ü'.repeat(MAX_BODY_BYTES / 2 + 1))).rejects.toThrow(
    'note_too_large',
  ));

it('removes characters that the server cannot store', async () => {
  await addNote('a', 'a\0b\ud83d');
  expect((await getNote(context.database, { ownerId: '', id: 'a' })).body).toBe(
    'ab\ufffd',
  );
});

it('archives a version that the editor did not see', async () => {
  await addNote('a', 'unseen');
  await addNote('a', 'typed');
  expect(
    await listHistory(context.database, { ownerId: '', id: 'a' }),
  ).toMatchObject([{ body: 'unseen' }]);
});

it("gives a guest's notes to the first account only", async () => {
  await addNote('a', 'A');
  await transferNotes(context.database, '', 'mia');
  await transferNotes(context.database, '', 'ben');
  expect([
    await listIds({ ownerId: 'mia' }),
    await listIds({ ownerId: 'ben' }),
    await listIds({}),
  ]).toEqual([['a'], [], []]);
});

it.each(['ben', null])(
  "hides an account's notes from the search and export of %s",
  async userId => {
    await addNote('a', 'diary', 'mia');
    expect(await searchNotes({ ...context, userId }, 'diary', 5)).toEqual([]);
    expect(
      (await exportSource.listTables({ ...context, userId }))[0].rows,
    ).toHaveLength(1);
  },
);

it('counts unsent notes for the sign-out warning', async () => {
  await addNote('a', 'A', 'mia');
  expect(
    await accountDataSource.countRecords({ ...context, userId: 'mia' }),
  ).toEqual({ total: 1, unsent: 1 });
});

it.each([
  ['keep', ['a']],
  ['erase', []],
])("releases a deleted account's notes with %s", async (action, guestIds) => {
  await addNote('a', 'A', 'mia');
  await accountDataSource.releaseRecords({ ...context, userId: 'mia' }, action);
  expect([await listIds({}), await listIds({ ownerId: 'mia' })]).toEqual([
    guestIds,
    [],
  ]);
});
