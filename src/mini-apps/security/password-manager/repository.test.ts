import { createTestContext } from '../../../../dev/testing/create-test-services';
import {
  addCredentials,
  deleteCredential,
  listCredentials,
  partitionDuplicates,
  readAllCredentials,
  updateCredential,
} from './repository';

const LOGIN = {
  title: 'Bank',
  site: 'bank.test',
  username: 'mia',
  password: 'vR7#kq2-Tz9!mWx4',
  notes: '',
};
let context;
let credential;
beforeEach(async () => {
  context = await createTestContext();
  await addCredentials(context, [LOGIN]);
  [credential] = await listCredentials(context);
});

it('lists 500 logins without a keychain read', async () => {
  await addCredentials(
    context,
    Array.from({ length: 499 }, (_, index) => ({
      ...LOGIN,
      password: `p${index}`,
    })),
  );
  const getSecret = jest.spyOn(context.services.secretStore, 'getSecret');
  expect([
    (await listCredentials(context)).length,
    getSecret.mock.calls.length,
  ]).toEqual([500, 0]);
});

it('flags weak and reused passwords', async () => {
  await addCredentials(context, [
    { ...LOGIN, title: 'Cloud' },
    { ...LOGIN, title: 'Mail', password: 'Password123!' },
  ]);
  expect(
    (await listCredentials(context)).map(row => [row.isWeak, row.isReused]),
  ).toEqual([
    [false, true],
    [false, true],
    [true, false],
  ]);
});

it('keeps the previous password through a later edit of the notes', async () => {
  await updateCredential(context, credential, { ...LOGIN, password: 'new' });
  await updateCredential(context, (await listCredentials(context))[0], {
    ...LOGIN,
    password: 'new',
    notes: 'text',
  });
  expect(await readAllCredentials(context)).toMatchObject([
    { password: 'new', previousPassword: LOGIN.password },
  ]);
});

it('keeps the old password when the new one cannot be written', async () => {
  context.services.secretStore.setSecret = () =>
    Promise.reject(new Error('write failed'));
  await expect(
    updateCredential(context, credential, { ...LOGIN, password: 'new' }),
  ).rejects.toThrow();
  expect(await readAllCredentials(context)).toEqual([LOGIN]);
});

it('removes the keychain item of a deleted login', async () => {
  await deleteCredential(context, credential);
  expect(
    await context.services.secretStore.getSecret(credential.secretRef),
  ).toBeNull();
});

it('recognizes a login that is already saved', async () => {
  const changed = { ...LOGIN, password: 'other' };
  expect(await partitionDuplicates(context, [LOGIN, changed])).toEqual({
    unique: [changed],
    duplicates: [LOGIN],
  });
});
