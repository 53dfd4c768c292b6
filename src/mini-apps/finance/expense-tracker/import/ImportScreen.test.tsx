import { screen } from '@testing-library/react-native';
import { Buffer } from 'buffer';
import { createTestFile } from '../../../../../dev/testing/create-test-services';
import { pressButton, renderApp } from '../../../../../dev/testing/render-app';

async function chooseStatement(content, overrides = {}) {
  const services = await renderApp({ path: 'apps/expense-tracker' });
  services.filePicker.nextFiles = [
    { ...createTestFile('bank.csv', content), ...overrides },
  ];
  await pressButton('Import from your bank');
  await pressButton('Choose a file');
}

it('asks for the date order before it saves', async () => {
  await chooseStatement('Date,Description,Amount\n02/01/2027,Cafe,-3.50\n');
  await pressButton(/Day first/);
  await pressButton('Import 1 entry');
  expect(await screen.findByText('Spent in January')).toBeOnTheScreen();
});

it('asks for the encoding of a file that is not UTF-8', async () => {
  await chooseStatement(
    Buffer.from('Date;Libellé;Montant\n18/01/2027;Café;-5,00\n', 'latin1'),
  );
  await screen.findByText(/isn't UTF-8/);
  await pressButton('Encoding');
  await pressButton(/Windows-1252/, 'radio');
  expect(await screen.findByText('Café')).toBeOnTheScreen();
});

it('refuses a file above 20 MB', async () => {
  await chooseStatement('', { sizeBytes: 20 * 1024 * 1024 + 1 });
  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
});
