import type { Page } from '@playwright/test';
import { chooseFile, getButton, getHeading, getText } from './helpers';

export async function pressKeys(
  page: Page,
  keys: Iterable<string>,
): Promise<void> {
  for (const key of keys) {
    await getButton(page, key).click();
  }
}

export async function choosePin(page: Page, pin = '2468'): Promise<void> {
  await pressKeys(page, [...pin, 'Continue', ...pin, 'Continue']);
}

/** Returns the recovery code. */
export async function setUpVault(page: Page): Promise<string> {
  await choosePin(page);
  const recoveryCode = await getText(page, /^(\w{4}-){3}\w{4}$/).innerText();
  await getButton(page, 'I saved the code').click();
  await getButton(page, 'AC').waitFor();
  return recoveryCode;
}

export async function openNewVault(page: Page): Promise<void> {
  await setUpVault(page);
  await pressKeys(page, '2468=');
  await getHeading(page, 'Vault').waitFor();
}

export async function addVaultFile(
  page: Page,
  name: string,
  content: string | Buffer,
  mimeType?: string,
): Promise<void> {
  await getButton(page, /^Add( files)?$/).click();
  await chooseFile(
    page,
    getButton(page, 'Choose files'),
    name,
    content,
    mimeType,
  );
  await getText(page, name).waitFor();
}

export async function fillMaskedField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(text);
}
