import { createTestContext } from '../../../../dev/testing/create-test-services';
import { listScans, saveScan } from './repository';
import { classifyScan } from './scan-content';

async function storeScans(...texts) {
  const { database } = await createTestContext();
  for (const [index, text] of texts.entries()) {
    await saveScan(database, {
      id: `${index}`,
      format: 'qr-code',
      text,
      scannedAt: index,
    });
  }
  return listScans(database);
}

it.each([
  ['qr-code', 'HTTPS://Example.com/a', 'link', 'example.com'],
  ['qr-code', 'https://bank.example@other.example/a', 'link', 'other.example'],
  ['qr-code', 'https://other.example\\@bank.example', 'link', 'other.example'],
  ['qr-code', 'intent://scan', 'text', 'intent://scan'],
  ['ean-13', '0036000291452', 'product', '036000291452'],
])('classifies the %s %j', (format, text, type, title) => {
  expect(classifyScan({ format, text })).toEqual({ type, title });
});

it.each(['otpauth://totp/a?secret=ABC', ' OTPAUTH-MIGRATION://offline?data=x'])(
  'keeps %j out of the history',
  async text => {
    expect(await storeScans(text)).toEqual([]);
  },
);

it('keeps a Wi-Fi password out of the history', async () => {
  expect(
    JSON.stringify(await storeScans('WIFI:S:Home;T:WPA;P:hunter22;;')),
  ).not.toContain('hunter22');
});

it('moves a repeated scan to the top', async () => {
  expect((await storeScans('a', 'b', 'a')).map(scan => scan.text)).toEqual([
    'a',
    'b',
  ]);
});
