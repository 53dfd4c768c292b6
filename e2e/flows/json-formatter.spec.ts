import { chooseFile, expect, getButton, openApp, test } from '../helpers';

test('a file is formatted and copied without changing a value', async ({
  page,
}) => {
  await openApp(page, '/apps/json-formatter');
  await chooseFile(
    page,
    getButton(page, 'Open file'),
    'data.json',
    '\ufeff{"id":9007199254740993}',
  );
  await expect(page.getByLabel('Output')).toContainText('9007199254740993');
  await getButton(page, 'Copy').click();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    '{\n  "id": 9007199254740993\n}',
  );
});
