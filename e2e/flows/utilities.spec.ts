import { PDFDocument } from '@cantoo/pdf-lib';
import { createPhoto, createPhotoPdf } from '../../dev/sample-data/documents';
import {
  chooseFile,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  test,
} from '../helpers';
import { choosePdf, readSharedFile, showCode } from '../utility-helpers';

const PRO = { account: 'pro' };

async function listPageWidths(bytes: Buffer): Promise<number[]> {
  return (await PDFDocument.load(bytes))
    .getPages()
    .map(page => Math.round(page.getWidth()));
}

test('acceptance 10: a denied camera shows an explanation with Settings', async ({
  page,
}) => {
  await openApp(page, '/apps/qr-scanner', { permissions: 'denied' });
  await expect(
    getText(page, 'Sundry needs the camera to read codes.'),
  ).toBeVisible();
  await getButton(page, 'Settings').click();
  expect(
    await page.evaluate('previewServices.permissions.openedSettingsCount'),
  ).toBe(1);
});

test('a scanned link is kept in the history', async ({ page }) => {
  await openApp(page, '/apps/qr-scanner');
  await showCode(page, 'https://example.com/menu');
  await getButton(page, 'Close').click();
  await getText(page, /^History$/).click();
  await expect(getText(page, 'example.com')).toBeVisible();
});

for (const [id, text] of [
  ['qr-generator', 'Grüße 日本'],
  ['barcode-generator', 'Box 12'],
]) {
  test(`the scanner reads the PNG of ${id}`, async ({ page }) => {
    await openApp(page, `/apps/${id}`, PRO);
    await getField(page, 'Text').fill(text);
    const png = await readSharedFile(page, 'Save or share PNG');
    await page.goto('/apps/qr-scanner');
    await chooseFile(
      page,
      getButton(page, 'Scan from a photo'),
      'code.png',
      png,
      'image/png',
    );
    await expect(getText(page, text)).toBeVisible();
  });
}

test('PDF Merge follows the chosen order', async ({ page }) => {
  await openApp(page, '/apps/pdf-merge', PRO);
  await choosePdf(page, 'Choose PDFs', 'a.pdf', 1);
  await choosePdf(page, 'Add PDFs', 'b.pdf', 2);
  await getButton(page, 'Move b.pdf up').click();
  await getButton(page, 'Merge').click();
  expect(await listPageWidths(await readSharedFile(page))).toEqual([
    501, 502, 501,
  ]);
});

test('PDF Split extracts a range', async ({ page }) => {
  await openApp(page, '/apps/pdf-split', PRO);
  await choosePdf(page, 'Choose a PDF', 'a.pdf', 5);
  await getField(page, 'Pages').fill('4-');
  await getButton(page, 'Split').click();
  expect(await listPageWidths(await readSharedFile(page))).toEqual([504, 505]);
});

test('PDF Compress shrinks a photo', async ({ page }) => {
  const original = await createPhotoPdf([createPhoto(800, 600)], 200);
  await openApp(page, '/apps/pdf-compress', PRO);
  await choosePdf(page, 'Choose a PDF', 'a.pdf', original);
  await getButton(page, 'Compress').click();
  expect((await readSharedFile(page)).length).toBeLessThan(original.length / 4);
});

test('Images to PDF turns a wide photo into a landscape page', async ({
  page,
}) => {
  await openApp(page, '/apps/images-to-pdf', PRO);
  await chooseFile(
    page,
    getButton(page, 'Photos'),
    'a.jpg',
    createPhoto(80, 60),
    'image/jpeg',
  );
  await getButton(page, 'Create PDF').click();
  expect(await listPageWidths(await readSharedFile(page))).toEqual([792]);
});

test('Speed Test saves its result', async ({ page }) => {
  await openApp(page, '/apps/speed-test', PRO);
  await getButton(page, 'Start test').click();
  await expect(getText(page, /^Upload [\d.,]+ Mbps · Ping/)).toBeVisible({
    timeout: 45_000,
  });
});

test('File Transfer serves a link until it is stopped', async ({ page }) => {
  await openApp(page, '/apps/file-transfer', PRO);
  await chooseFile(page, getButton(page, 'Choose a file'), 'a.txt', 'hello');
  await getButton(page, /^Wi-Fi link/).click();
  await getText(page, 'Expires in 10 minutes').waitFor();
  await getButton(page, 'Stop sharing').click();
  await expect
    .poll(() => page.evaluate('previewServices.tcpServer.isListening'))
    .toBe(false);
});
