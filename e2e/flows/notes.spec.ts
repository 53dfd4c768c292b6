import {
  chooseFile,
  createEmail,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  signIn,
  swipeToDelete,
  test,
} from '../helpers';

test('an edit on one device appears on another', async ({ page, browser }) => {
  const account = { account: 'free', email: createEmail() };
  await openApp(page, '/apps/notes', account);
  await getButton(page, 'Add').click();
  await getField(page, 'Note text').fill('Packing\nsocks');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /socks/)).toBeVisible();
  await expect(getText(page, 'All notes synced')).toBeVisible();

  const secondPage = await (await browser.newContext()).newPage();
  await openApp(secondPage, '/apps/notes', account);
  await getButton(secondPage, /socks/).click();
  await getField(secondPage, 'Note text').fill('Packing\nsocks, charger');
  await getButton(secondPage, 'Back').click();
  await expect(getButton(secondPage, /charger/)).toBeVisible();
  await expect(getText(secondPage, 'All notes synced')).toBeVisible();

  await getButton(page, 'Sync now').click();
  await expect(getButton(page, /socks, charger/)).toBeVisible();
  await secondPage.context().close();
});

test("a guest's notes join the account that signs in", async ({ page }) => {
  await openApp(page, '/apps/notes', { data: 'sample' });
  await getButton(page, 'Sign in').click();
  await signIn(page);
  await expect(getText(page, 'All notes synced')).toBeVisible();
  await expect(getButton(page, /^Lentil soup/)).toBeVisible();
});

test('a ticked checklist item survives a reload', async ({ page }) => {
  await openApp(page, '/apps/notes');
  await chooseFile(
    page,
    getButton(page, 'Import Markdown files'),
    'Trip.md',
    '- [ ] Passport\r\n- [ ] Tickets\r\n',
  );
  await getButton(page, 'Done').click();
  await getButton(page, /^Trip/).click();
  await page.getByRole('checkbox', { name: 'Tickets' }).click();
  await expect(getText(page, /^Saved$/)).toBeVisible();
  await page.reload();
  await getButton(page, /^Trip/).click();
  await expect(page.getByRole('checkbox', { name: 'Tickets' })).toBeChecked();
});

test('a deleted note is restored from the trash', async ({ page }) => {
  await openApp(page, '/apps/notes', { data: 'sample' });
  await swipeToDelete(page, getButton(page, /^Team sync/));
  await getButton(page, 'More').click();
  await getButton(page, 'Trash').click();
  await getButton(page, 'Restore Team sync').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Team sync/)).toBeVisible();
});
