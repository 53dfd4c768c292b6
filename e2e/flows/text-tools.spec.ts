import {
  chooseFile,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  test,
} from '../helpers';
import { fillExample, TEXT_TOOL_EXAMPLES } from '../text-tools';

for (const [id, { expectedText }] of Object.entries(TEXT_TOOL_EXAMPLES)) {
  test(`${id} shows its output offline`, async ({ page }) => {
    await openApp(page, `/apps/${id}`, {
      account: 'starter',
      network: 'offline',
    });
    await fillExample(page, id);
    await expect(page.getByLabel('Output')).toContainText(expectedText);
  });
}

test('Base64 decodes after a change of mode', async ({ page }) => {
  await openApp(page, '/apps/base64');
  await page.getByRole('combobox').selectOption({ label: 'Decode' });
  await getField(page, 'Input').fill('bmHDr3ZlIQ');
  await expect(page.getByLabel('Output')).toHaveText('naïve!');
});

test('Base64 encodes a binary file', async ({ page }) => {
  await openApp(page, '/apps/base64');
  await chooseFile(
    page,
    getButton(page, 'Open file'),
    'data.bin',
    Buffer.from([0xff, 0, 0xfe]),
  );
  await expect(page.getByLabel('Output')).toHaveText('/wD+');
});

test('Unit Converter shows every unit at once', async ({ page }) => {
  await openApp(page, '/apps/unit-converter');
  await page.getByRole('radio', { name: /Mile$/ }).click();
  await getField(page, 'Value').fill('10');
  await expect(getText(page, '16.09344 km')).toBeVisible();
});
