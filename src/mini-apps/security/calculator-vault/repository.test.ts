import { randomBytes } from 'node:crypto';
import { verifyPin } from '@/features/app-lock/pin';
import {
  createTestContext,
  createTestFile,
} from '../../../../dev/testing/create-test-services';
import {
  deleteFile,
  exportVault,
  importFiles,
  importVault,
  listFiles,
  readContent,
} from './repository';
import { vaultFiles } from './schema';
import {
  readVaultKey,
  setUpVault,
  VAULT_PIN,
  verifyRecoveryCode,
} from './vault-access';

const PHOTO = createTestFile('secret-name.jpg', 'secret-content', 'image/jpeg');
const createVault = async () => ({
  ...(await createTestContext()),
  key: randomBytes(32),
});
let vault;
beforeEach(async () => {
  vault = await createVault();
  await importFiles(vault, [PHOTO]);
});

it('stores no name, content or thumbnail in plaintext', async () => {
  const stored = [
    JSON.stringify(await vault.database.select().from(vaultFiles)),
    ...[...vault.services.fileSystem.storedFiles].flat(),
  ];
  expect(stored.join()).not.toContain('secret-');
});

it("deletes the picker's copy even when storing fails", async () => {
  const file = createTestFile('a.txt', 'text');
  vault.services.fileSystem.storeFile = () =>
    Promise.reject(new Error('disk full'));
  await expect(importFiles(vault, [file])).rejects.toThrow();
  expect(vault.services.fileSystem.deleteTemporaryFile).toHaveBeenCalledWith(
    file,
  );
});

it('deletes a file with its thumbnail', async () => {
  await deleteFile(vault, (await listFiles(vault))[0]);
  expect(vault.services.fileSystem.storedFiles.size).toBe(0);
});

it('lists a row that the key cannot open without a name', async () => {
  expect(await listFiles({ ...vault, key: randomBytes(32) })).toMatchObject([
    { name: '' },
  ]);
});

it('restores an export into another vault', async () => {
  const otherVault = await createVault();
  await importVault(
    otherVault,
    await exportVault(vault, 'passphrase'),
    'passphrase',
  );
  const [file] = await listFiles(otherVault);
  expect([
    file.name,
    file.hasThumbnail,
    String(await readContent(otherVault, file)),
  ]).toEqual(['secret-name.jpg', true, 'secret-content']);
});

it('adds nothing from its own export', async () => {
  expect(
    await importVault(
      vault,
      await exportVault(vault, 'passphrase'),
      'passphrase',
    ),
  ).toBe(0);
});

it.each([
  ['ab01 cdef ghjk mnpq', true],
  ['ABOI-CDEF-GHJK-MNPQ', true],
  ['AB01-CDEF-GHJK-MNPR', false],
])('the recovery code %s is accepted: %s', async (code, expected) => {
  await setUpVault(vault.services, '2468', 'AB01-CDEF-GHJK-MNPQ');
  expect(await verifyRecoveryCode(vault.services, code)).toBe(expected);
});

it('keeps the key through a second set-up', async () => {
  await setUpVault(vault.services, '2468', 'A');
  const key = await readVaultKey(vault.services);
  await setUpVault(vault.services, '1357', 'B');
  expect([
    await readVaultKey(vault.services),
    (await verifyPin(vault.services, VAULT_PIN, '1357')).isCorrect,
  ]).toEqual([key, true]);
});
