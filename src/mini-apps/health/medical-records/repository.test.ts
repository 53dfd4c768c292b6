import {
  createTestContext,
  createTestFile,
} from '../../../../dev/testing/create-test-services';
import {
  addRecord,
  decryptRecord,
  deleteRecord,
  listRecords,
} from './repository';

async function addLabResult() {
  const context = await createTestContext();
  await addRecord(
    context,
    { title: 'Hämoglobin', date: '2027-03-01' },
    createTestFile('lab.pdf', 'known plaintext', 'application/pdf'),
  );
  const [record] = await listRecords(context.database, 'hamoglobin');
  return {
    context,
    record,
    storedFiles: context.services.fileSystem.storedFiles,
  };
}

it('stores no plaintext', async () => {
  const { storedFiles, record } = await addLabResult();
  expect(storedFiles.get(record.fileKey).includes('known plaintext')).toBe(
    false,
  );
});

it('decrypts the file again', async () => {
  const { context, record } = await addLabResult();
  expect(String((await decryptRecord(context.services, record)).bytes)).toBe(
    'known plaintext',
  );
});

it('deletes the file with its record', async () => {
  const { context, record, storedFiles } = await addLabResult();
  await deleteRecord(context, record);
  expect(storedFiles.size).toBe(0);
});
