import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { TOTP } from 'otpauth';
import {
  chooseFile,
  expect,
  getButton,
  getField,
  getHeading,
  getText,
  openApp,
  test,
} from '../helpers';
import {
  addVaultFile,
  choosePin,
  fillMaskedField,
  openNewVault,
  pressKeys,
  setUpVault,
} from '../security-helpers';

const TOTP_SECRET = 'JBSWY3DPEHPK3PXP';

async function addAccount(page: Page): Promise<void> {
  await pressKeys(page, ['Add account', 'Enter a key or link']);
  await getField(page, 'Secret key').fill(TOTP_SECRET);
  await getField(page, 'Service').fill('Bank');
  await getButton(page, 'Save').click();
  await getButton(page, /^Bank/).waitFor();
}

async function addPassword(page: Page, password: string): Promise<void> {
  await getButton(page, 'Add password').click();
  await getField(page, 'Name').fill('Bank');
  await fillMaskedField(page, 'Password', password);
  await getButton(page, 'Save').click();
  await getButton(page, /^Bank/).waitFor();
}

async function downloadFile(page: Page, buttonName: string): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return readFile(await download.path());
}

/** Everything that the page stores, apart from the keychain's stand-in. */
function readStoredText(page: Page): Promise<string> {
  return page.evaluate(`(async () => {
    const awaitRequest = request => new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('keyval-store'));
    const values = await awaitRequest(database.transaction('keyval').objectStore('keyval').getAll());
    const items = Object.entries(localStorage).filter(([key]) => !key.startsWith('keychain:'));
    return new Blob([...values, JSON.stringify(items)]).text();
  })()`);
}

test('codes match an independent generator in each period', async ({
  page,
}) => {
  await openApp(page, '/apps/authenticator');
  await choosePin(page);
  await addAccount(page);
  for (const timestamp of [
    1_800_000_001_000, 1_800_000_031_000, 1_800_000_061_000,
  ]) {
    await page.evaluate(`previewServices.clock.setNow(new Date(${timestamp}))`);
    const code = new TOTP({ secret: TOTP_SECRET }).generate({ timestamp });
    await expect(
      getText(page, `${code.slice(0, 3)} ${code.slice(3)}`),
    ).toBeVisible();
  }
});

test('five wrong PINs lock the vault for 60 s, through a restart', async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, '/apps/calculator-vault');
  await openNewVault(page);
  await getButton(page, 'Lock').click();
  await pressKeys(page, '1111='.repeat(5));
  await expect(getText(page, /Try again in/)).toBeVisible();
  await page.reload();
  await pressKeys(page, '2468=');
  await expect(getText(page, /Try again in/)).toBeVisible();
  await pressKeys(page, '2+3×4=');
  await expect(page.getByLabel('Display')).toHaveText('14');
  await page.clock.fastForward(60_000);
  await pressKeys(page, '2468=');
  await expect(getHeading(page, 'Vault')).toBeVisible();
});

test('the tile and the title say Calculator after set-up', async ({ page }) => {
  await openApp(page, '/');
  await getButton(page, 'Calculator Vault').click();
  await setUpVault(page);
  await expect(getHeading(page, 'Calculator')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Calculator')).toBeVisible();
});

test('the recovery code sets a new PIN and keeps the files', async ({
  page,
}) => {
  await openApp(page, '/apps/calculator-vault');
  const recoveryCode = await setUpVault(page);
  await pressKeys(page, '2468=');
  await addVaultFile(page, 'diary.txt', 'Dear diary');
  await getButton(page, 'Lock').click();
  await getButton(page, '=').click({ delay: 1800 });
  await getField(page, 'Recovery code').fill(recoveryCode);
  await getButton(page, 'Continue').click();
  await choosePin(page, '0135');
  await getButton(page, /^diary/).click();
  expect(String(await downloadFile(page, 'Save a copy'))).toBe('Dear diary');
});

test('a wrong passphrase shows "Cannot decrypt"', async ({ page }) => {
  await openApp(page, '/apps/ciphertext');
  await getField(page, 'Input').fill('Meet at noon');
  await fillMaskedField(page, 'Passphrase', 'a1');
  await getButton(page, 'Encrypt').click();
  const envelope = await page.getByLabel('Output').innerText();
  await page.getByText('Decrypt', { exact: true }).click();
  await getField(page, 'Input').fill(envelope);
  await fillMaskedField(page, 'Passphrase', 'b2');
  await getButton(page, 'Decrypt').click();
  await expect(getText(page, 'Cannot decrypt')).toBeVisible();
  await fillMaskedField(page, 'Passphrase', 'a1');
  await getButton(page, 'Decrypt').click();
  await expect(page.getByLabel('Output')).toHaveText('Meet at noon');
});

test('a generated passphrase is copied', async ({ page }) => {
  await openApp(page, '/apps/password-generator');
  await page.getByText('Passphrase', { exact: true }).click();
  await getButton(page, 'Copy').click();
  expect(await page.evaluate('navigator.clipboard.readText()')).toMatch(
    /^([a-z]+-){6}[a-z]+$/,
  );
});

test('a deleted password returns from an encrypted export', async ({
  page,
}) => {
  await openApp(page, '/apps/password-manager');
  await choosePin(page);
  await addPassword(page, 'vR7#kq2-Tz9');
  await pressKeys(page, [
    'More',
    'Export encrypted file',
    'Choose a passphrase',
  ]);
  await fillMaskedField(page, 'Passphrase', 'long passphrase');
  await fillMaskedField(page, 'Repeat passphrase', 'long passphrase');
  await getButton(page, 'Export').click();
  const archive = await downloadFile(page, 'Save file');
  await getButton(page, 'Back').click();
  await getButton(page, /^Bank/).click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await chooseFile(
    page,
    getButton(page, 'Import passwords'),
    'passwords.sundry',
    archive,
  );
  await fillMaskedField(page, 'Passphrase', 'long passphrase');
  await pressKeys(page, ['Open', 'Add 1 account']);
  await getButton(page, /^Bank/).click();
  await getButton(page, 'Reveal Password').click();
  await expect(getText(page, 'vR7#kq2-Tz9')).toBeVisible();
});

test('no stored byte, request or log holds a secret', async ({ page }) => {
  const traffic: string[] = [];
  page.on('request', request =>
    traffic.push(
      request.url(),
      request.postData() ?? '',
      JSON.stringify(request.headers()),
    ),
  );
  page.on('console', message => traffic.push(message.text()));
  await openApp(page, '/apps/authenticator', { account: 'free' });
  await choosePin(page);
  await addAccount(page);
  await page.goto('/apps/password-manager');
  await addPassword(page, 'known-password');
  await page.goto('/apps/calculator-vault');
  await openNewVault(page);
  await addVaultFile(page, 'known-name.txt', 'known-content');

  const storedText = await readStoredText(page);
  expect(storedText).toContain('Bank');
  const secrets = [
    TOTP_SECRET,
    'known-password',
    'known-name',
    'known-content',
  ];
  const encodings = secrets.flatMap(secret => [
    secret,
    Buffer.from(secret).toString('hex'),
    Buffer.from(secret).toString('base64').slice(0, 12),
  ]);
  expect(
    encodings.filter(text => (storedText + traffic.join()).includes(text)),
  ).toEqual([]);
});
