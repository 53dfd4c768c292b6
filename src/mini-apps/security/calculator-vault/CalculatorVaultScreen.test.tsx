import { screen } from '@testing-library/react-native';
import { verifyPin } from '@/features/app-lock/pin';
import {
  createTestContext,
  createTestFile,
} from '../../../../dev/testing/create-test-services';
import { pressButton, renderApp } from '../../../../dev/testing/render-app';
import { importFiles } from './repository';
import { readVaultKey, setUpVault, VAULT_PIN } from './vault-access';

async function pressKeys(keys) {
  for (const key of keys) {
    await pressButton(key);
  }
}

async function renderCalculator() {
  const context = await createTestContext();
  const { services } = context;
  await setUpVault(services, '2468', 'CODE');
  await importFiles({ ...context, key: await readVaultKey(services) }, [
    createTestFile('diary.txt', 'Dear diary'),
  ]);
  await renderApp({ path: 'apps/calculator-vault', services });
  return services;
}

it('does not count a calculation as an attempt', async () => {
  const services = await renderCalculator();
  await pressKeys('1+1111=');
  expect((await verifyPin(services, VAULT_PIN, '0000')).attemptsLeft).toBe(4);
});

it('shows a file without writing it to disk', async () => {
  const { fileSystem } = await renderCalculator();
  const createFileWriter = jest.spyOn(fileSystem, 'createFileWriter');
  await pressKeys([...'2468=', /diary/]);
  await screen.findByText('Dear diary');
  expect(createFileWriter).not.toHaveBeenCalled();
});

it('deletes the shared copy when the file is closed', async () => {
  const { fileSystem, sharing } = await renderCalculator();
  await pressKeys([...'2468=', /diary/, 'Save a copy']);
  fileSystem.deleteTemporaryFile.mockClear();
  await pressButton('Back');
  expect(fileSystem.deleteTemporaryFile.mock.calls).toEqual(
    sharing.shareFiles.mock.calls[0],
  );
});

it('changes the PIN after asking for the current one', async () => {
  const services = await renderCalculator();
  await pressKeys([...'2468=', 'More', 'Change PIN']);
  for (const pin of ['2468', '1357', '1357']) {
    await pressKeys([...pin, 'Continue']);
  }
  expect((await verifyPin(services, VAULT_PIN, '1357')).isCorrect).toBe(true);
});
