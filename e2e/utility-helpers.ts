import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createNumberedPdf } from '../dev/sample-data/documents';
import { chooseFile, getButton } from './helpers';

export async function showCode(page: Page, text: string): Promise<void> {
  await page.waitForFunction('window.previewServices?.camera.isActive');
  await page.evaluate(
    `previewServices.camera.showCode(${JSON.stringify(text)})`,
  );
}

/** `content` is the file, or a page count. */
export async function choosePdf(
  page: Page,
  buttonName: string,
  name: string,
  content: Buffer | number,
): Promise<void> {
  const bytes =
    typeof content === 'number' ? await createNumberedPdf(content) : content;
  await chooseFile(
    page,
    getButton(page, buttonName),
    name,
    bytes,
    'application/pdf',
  );
}

export async function readSharedFile(
  page: Page,
  buttonName: string | RegExp = 'Share',
): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return readFile(await download.path());
}
