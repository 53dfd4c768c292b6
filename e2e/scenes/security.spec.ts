import type { Page } from '@playwright/test';
import { chooseFile, getButton, getField } from '../helpers';
import {
  addVaultFile,
  choosePin,
  fillMaskedField,
  openNewVault,
  pressKeys,
  setUpVault,
} from '../security-helpers';
import { defineScene } from './define-scene';

const authenticator = { path: '/apps/authenticator', data: 'sample' } as const;
const passwords = { path: '/apps/password-manager', data: 'sample' } as const;
const vault = { path: '/apps/calculator-vault' };

async function fillVault(page: Page): Promise<void> {
  await openNewVault(page);
  const picture = await page.screenshot();
  await addVaultFile(page, 'Lease.pdf', 'lease', 'application/pdf');
  await addVaultFile(page, 'Diary.txt', 'Dear diary');
  await addVaultFile(page, 'Screenshot.png', picture, 'image/png');
}

defineScene('app-lock-setup', { path: authenticator.path });
defineScene('app-lock-wrong-pin', {
  ...authenticator,
  async prepare(page) {
    await getField(page, 'Search accounts')
      .or(page.getByRole('searchbox'))
      .waitFor();
    await page.evaluate(
      "previewServices.deviceAuthentication.biometrics = 'fail'; previewServices.screenPrivacy.uptimeOffsetMs = 300000",
    );
    await pressKeys(page, [...'1111', 'Continue', '2']);
  },
});
defineScene('authenticator-empty', {
  path: authenticator.path,
  prepare: choosePin,
});
defineScene('authenticator-list', authenticator);
defineScene('authenticator-scan', {
  ...authenticator,
  prepare: page => pressKeys(page, ['Add', 'Scan a QR code']),
});
defineScene('authenticator-form', {
  ...authenticator,
  prepare: page =>
    pressKeys(page, ['Add', 'Enter a key or link', 'More settings', 'Save']),
});
defineScene('authenticator-edit', {
  ...authenticator,
  prepare: page => pressKeys(page, ['More', 'Edit accounts', 'Edit Bank']),
});
defineScene('passwords-empty', { path: passwords.path, prepare: choosePin });
defineScene('passwords-list', passwords);
defineScene('passwords-detail', {
  ...passwords,
  prepare: page => getButton(page, /^Library/).click(),
});
defineScene('passwords-form', {
  ...passwords,
  prepare: page => pressKeys(page, ['Add', 'Generate password']),
});
defineScene('passwords-export', {
  ...passwords,
  prepare: page =>
    pressKeys(page, ['More', 'Export encrypted file', 'Choose a passphrase']),
});
defineScene('passwords-import', {
  path: passwords.path,
  async prepare(page) {
    await choosePin(page);
    await chooseFile(
      page,
      getButton(page, 'Import passwords'),
      'export.csv',
      'url,username,password,name\nhttps://bank.test,mia,a&amp;b,Bank\nhttps://mail.test,mia@example.com,pw,\nhttp://sn,,,Door code',
    );
  },
});
defineScene('password-generator', { path: '/apps/password-generator' });
defineScene('password-generator-passphrase', {
  path: '/apps/password-generator',
  prepare: page => page.getByText('Passphrase', { exact: true }).click(),
});
defineScene('ciphertext-empty', { path: '/apps/ciphertext' });
defineScene('ciphertext-result', {
  path: '/apps/ciphertext',
  async prepare(page) {
    await getField(page, 'Input').fill('The spare key is under the blue pot.');
    await fillMaskedField(page, 'Passphrase', 'plum-orbit');
    await getButton(page, 'Encrypt').click();
    await page.getByLabel('Output').waitFor();
  },
});
defineScene('vault-recovery-code', { ...vault, prepare: choosePin });
defineScene('vault-calculator', {
  ...vault,
  async prepare(page) {
    await setUpVault(page);
    await pressKeys(page, '1234×2=');
  },
});
defineScene('vault-empty', { ...vault, prepare: openNewVault });
defineScene('vault-files', { ...vault, prepare: fillVault });
defineScene('vault-file', {
  ...vault,
  async prepare(page) {
    await fillVault(page);
    await getButton(page, /^Screenshot/).click();
  },
});
