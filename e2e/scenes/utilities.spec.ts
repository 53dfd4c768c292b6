import type { Page } from '@playwright/test';
import { createPhoto, createPhotoPdf } from '../../dev/sample-data/documents';
import { chooseFile, getButton, getField, getText } from '../helpers';
import { choosePdf, showCode } from '../utility-helpers';
import { defineScene } from './define-scene';

function defineToolScene(
  id: string,
  state: string,
  scene: Omit<Parameters<typeof defineScene>[1], 'path'> = {},
): void {
  defineScene(`${id}-${state}`, {
    path: `/apps/${id}`,
    account: 'pro',
    ...scene,
  });
}

async function chooseTransferFile(page: Page, method?: RegExp): Promise<void> {
  await chooseFile(
    page,
    getButton(page, 'Choose a file'),
    'Boarding pass.txt',
    'x'.repeat(9000),
  );
  await (method
    ? getButton(page, method).click()
    : getText(page, 'Send by').waitFor());
}

for (const id of [
  'qr-scanner',
  'qr-generator',
  'barcode-generator',
  'pdf-merge',
  'images-to-pdf',
  'file-transfer',
]) {
  defineToolScene(id, 'empty');
}

defineToolScene('qr-scanner', 'denied', { permissions: 'denied' });
defineToolScene('qr-scanner', 'history', {
  data: 'sample',
  prepare: page => getText(page, /^History$/).click(),
});
defineToolScene('qr-scanner', 'link', {
  prepare: page => showCode(page, 'https://menu.example.com/lunch?table=4'),
});
defineToolScene('qr-scanner', 'wifi', {
  prepare: page => showCode(page, 'WIFI:T:WPA;S:Harbour Café;P:flat white;;'),
});
defineToolScene('qr-generator', 'wifi', {
  async prepare(page) {
    await getText(page, /^Wi-Fi$/).click();
    await getField(page, 'Network name').fill('Harbour Café');
    await getField(page, 'Password').fill('flat white');
  },
});
defineToolScene('barcode-generator', 'ean', {
  async prepare(page) {
    await getText(page, 'EAN-13').click();
    await getField(page, 'Number').fill('400638133393');
  },
});
defineToolScene('pdf-merge', 'files', {
  async prepare(page) {
    await choosePdf(page, 'Choose PDFs', 'Lease agreement.pdf', 9);
    await choosePdf(page, 'Add PDFs', 'Payslips 2026.pdf', 3);
    await getText(page, '12 pages').waitFor();
    await choosePdf(page, 'Add PDFs', 'Scan.pdf', Buffer.from('%PDF-1.4'));
  },
});
defineToolScene('pdf-split', 'ranges', {
  async prepare(page) {
    await choosePdf(page, 'Choose a PDF', 'Lease agreement.pdf', 10);
    await getField(page, 'Pages').fill('1, 3-4, 8-');
  },
});
defineToolScene('pdf-compress', 'levels', {
  prepare: page => choosePdf(page, 'Choose a PDF', 'Brochure.pdf', 4),
});
defineToolScene('pdf-compress', 'result', {
  async prepare(page) {
    await choosePdf(
      page,
      'Choose a PDF',
      'Brochure.pdf',
      await createPhotoPdf([createPhoto(800, 600)], 250),
    );
    await getButton(page, 'Compress').click();
    await getText(page, 'Before').waitFor();
  },
});
defineToolScene('images-to-pdf', 'pages', {
  async prepare(page) {
    for (const seed of [1, 2]) {
      await chooseFile(
        page,
        getButton(page, 'Photos'),
        `IMG_204${seed}.jpg`,
        createPhoto(200, 150, seed),
        'image/jpeg',
      );
    }
  },
});
defineToolScene('speed-test', 'offline', { network: 'offline' });
defineToolScene('speed-test', 'result', { data: 'sample' });
defineToolScene('file-transfer', 'methods', {
  prepare: page => chooseTransferFile(page),
});
defineToolScene('file-transfer', 'wifi', {
  prepare: page => chooseTransferFile(page, /^Wi-Fi link/),
});
defineToolScene('file-transfer', 'bluetooth', {
  prepare: page => chooseTransferFile(page, /^Bluetooth/),
});
defineToolScene('file-transfer', 'qr', {
  prepare: page => chooseTransferFile(page, /^QR codes/),
});
