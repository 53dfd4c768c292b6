import {
  createTestContext,
  createTestFile,
} from '../../../dev/testing/create-test-services';
import {
  deleteEntry,
  getEntry,
  purgeDeletedEntries,
  saveEntry,
} from './repository';

const ENTRY = {
  id: '1',
  miniAppId: 'logo-maker',
  title: 'Logo',
  text: '',
  result: {},
  attachmentName: null,
  createdAt: 1,
};

async function saveAndDeleteEntry() {
  const context = await createTestContext();
  await saveEntry(context, {
    ...ENTRY,
    file: createTestFile('logo.png', 'pixels', 'image/png'),
  });
  await deleteEntry(context, ENTRY.id);
  return context;
}

it('restores a deleted entry with its file', async () => {
  const context = await saveAndDeleteEntry();
  await saveEntry(context, ENTRY);
  expect(String((await getEntry(context, ENTRY.id)).file.bytes)).toBe('pixels');
});

it("removes a deleted entry's file when purging", async () => {
  const context = await saveAndDeleteEntry();
  await purgeDeletedEntries(context);
  expect(context.services.fileSystem.storedFiles.size).toBe(0);
});
