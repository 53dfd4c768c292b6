import { LEASE_TEXT } from '../fixtures';
import {
  chooseFile,
  expect,
  getButton,
  getField,
  getHeading,
  getText,
  openApp,
  signIn,
  test,
} from '../helpers';

async function generateEmail(
  page,
  account,
  instructions = 'Ask about the tap',
) {
  await openApp(page, '/apps/email-composer', { account });
  await getField(page, 'What should it say?').fill(instructions);
  await getButton(page, 'Generate').click();
}

test('acceptance 3: exhausted credits show the Paywall without a request', async ({
  page,
}) => {
  const jobRequests = [];
  page.on(
    'request',
    request => request.url().includes('/ai/jobs') && jobRequests.push(request),
  );
  await generateEmail(page, 'free-exhausted');
  await expect(
    getHeading(page, "You've used all your AI credits"),
  ).toBeVisible();
  expect(jobRequests).toEqual([]);
});

test('a generated email is saved to History', async ({ page }) => {
  await generateEmail(page, 'free');
  await getButton(page, 'Save').click();
  await getButton(page, 'Saved').waitFor();
  await page.goto('/history');
  await getButton(page, /Ask about the tap/).click();
  await expect(getText(page, /Kind regards/)).toBeVisible();
});

test('text streams over the WebSocket while polling is blocked', async ({
  page,
}) => {
  await page.route('**/ai/jobs/*', route => route.abort());
  await generateEmail(page, 'free', 'Hello #slow');
  await expect(page.getByTestId('streamed-text')).toContainText('Hello');
});

test('a guest signs in and the request carries on', async ({ page }) => {
  await generateEmail(page, 'guest');
  await signIn(page);
  await expect(getButton(page, 'Regenerate')).toBeVisible();
});

test('a failed job leaves the credit unspent', async ({ page }) => {
  await generateEmail(page, 'free', '#fail');
  await expect(getText(page, 'No credit was used')).toBeVisible();
  await expect(getText(page, '10 of 10 left')).toBeVisible();
});

test('an attached contract is analyzed, under the advice banner', async ({
  page,
}) => {
  await openApp(page, '/apps/contract-analyzer', { account: 'pro' });
  await getButton(page, /Attach/).click();
  await chooseFile(
    page,
    getButton(page, 'Choose a file'),
    'lease.txt',
    LEASE_TEXT,
  );
  await getButton(page, 'Generate').click();
  await expect(getText(page, /Tenant bears all repairs/)).toBeVisible();
  await expect(getText(page, /not professional advice/)).toBeVisible();
});
