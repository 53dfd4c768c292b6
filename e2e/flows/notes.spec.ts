import type { Page } from '@playwright/test';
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

/** Types `text` into the open editor, closes it and waits until the server has the text. */
async function writeAndPush(page: Page, text: string): Promise<void> {
  const push = page.waitForResponse(
    response =>
      response.url().endsWith('/sync/notes') &&
      response.request().postDataJSON().notes[0]?.body === text,
  );
  await getField(page, 'Note text').fill(text);
  await getButton(page, 'Back').click();
  await push;
}

test('an edit on one device appears on another', async ({ page, browser }) => {
  const account = { account: 'free', email: createEmail() };
  await openApp(page, '/apps/notes', account);
  await getButton(page, 'Add').click();
  await writeAndPush(page, 'Packing\nsocks');

  const secondPage = await (await browser.newContext()).newPage();
  await openApp(secondPage, '/apps/notes', account);
  await getButton(secondPage, /socks/).click();
  await writeAndPush(secondPage, 'Packing\nsocks, charger');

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
