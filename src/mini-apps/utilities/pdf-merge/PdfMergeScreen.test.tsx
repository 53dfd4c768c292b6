import { screen } from '@testing-library/react-native';
import { createNumberedPdf } from '../../../../dev/sample-data/documents';
import { createTestFile } from '../../../../dev/testing/create-test-services';
import { runQpdf } from '../../../../dev/testing/qpdf';
import {
  createTestUser,
  pressButton,
  renderApp,
  typeText,
} from '../../../../dev/testing/render-app';

async function chooseFiles(...files) {
  const services = await renderApp({
    path: 'apps/pdf-merge',
    user: createTestUser({ planId: 'pro' }),
  });
  services.filePicker.nextFiles = files;
  await pressButton('Choose PDFs');
}

it('asks again after a wrong password', async () => {
  await chooseFiles(
    createTestFile(
      'bank.pdf',
      runQpdf(
        await createNumberedPdf(2),
        '--encrypt',
        'pw',
        'owner',
        '128',
        '--use-aes=y',
        '--',
        '-',
      ),
    ),
  );
  await typeText('Password', 'wrong');
  await pressButton('Unlock');
  await screen.findByText("That password doesn't open this file.");
  await typeText('Password', 'pw');
  await pressButton('Unlock');
  expect(await screen.findByText('bank.pdf')).toBeTruthy();
});

it('names a damaged file and keeps the others', async () => {
  await chooseFiles(
    createTestFile('bad.pdf', 'x'),
    createTestFile('good.pdf', await createNumberedPdf(1)),
  );
  await screen.findByText('good.pdf');
  expect(screen.getByText(/“bad.pdf” is damaged/)).toBeTruthy();
});

it('refuses more than 50 MB in total', async () => {
  const file = { ...createTestFile('a.pdf', ''), sizeBytes: 26 * 1024 * 1024 };
  await chooseFiles(file, file);
  expect(
    await screen.findByText('Files can be up to 50 MB in total.'),
  ).toBeTruthy();
});
