import {
  test as base,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { PreviewParameters } from '../dev/preview/parameters';

export { expect };

/** Fails a test whose page threw an uncaught error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export function createEmail(): string {
  return `mia.${randomUUID().slice(0, 8)}@sundry.test`;
}

/** Opens `path` as a guest, or as a new user in the state of the given test login. */
export async function openApp(
  page: Page,
  path: string,
  parameters: PreviewParameters = {},
): Promise<void> {
  await page.goto(
    `${path}?${new URLSearchParams({
      account: 'guest',
      email: createEmail(),
      ...parameters,
    })}`,
  );
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Screens further down the stack stay in the page, hidden. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function chooseFile(
  page: Page,
  trigger: Locator,
  name: string,
  content: string | Buffer,
  mimeType = 'text/plain',
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

export async function readSignInCode(
  page: Page,
  email: string,
): Promise<string> {
  const [message] = await (
    await page.request.get('/inbox/messages', { params: { to: email } })
  ).json();
  return message.subject.slice(0, 6);
}

/** Starts on the sign-in screen. */
export async function signIn(page: Page, email = createEmail()): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').waitFor();
  await getField(page, 'Code').fill(await readSignInCode(page, email));
}

export async function swipeToDelete(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect
    .poll(async () => (await row.boundingBox())!.x)
    .toBeLessThan(x - 80);
  await page.mouse.click(x + width - 40, y + height / 2);
}
