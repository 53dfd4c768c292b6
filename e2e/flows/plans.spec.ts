import type { Page } from '@playwright/test';
import {
  createEmail,
  expect,
  getButton,
  getField,
  getHeading,
  getText,
  openApp,
  test,
} from '../helpers';
import { sendInvite } from '../family-helpers';

async function buySelectedPlan(page: Page): Promise<void> {
  await getButton(page, /^Continue with/).click();
  await getButton(page, /^Subscribe for/).click();
}

test('acceptance 9: a Premium owner with 5 members cannot invite a sixth', async ({
  page,
}) => {
  await openApp(page, '/account', { account: 'premium-family-full' });
  await expect(getHeading(page, 'Family · 6 of 6')).toBeVisible();
  await sendInvite(page, createEmail());
  await expect(getText(page, 'Family is full')).toBeVisible();
});

test('buying from a locked tile opens the tool', async ({ page }) => {
  await openApp(page, '/', { account: 'free' });
  await getButton(page, 'Contract Analyzer, locked').click();
  await buySelectedPlan(page);
  await expect(getButton(page, 'Generate')).toBeVisible();
});

test('buying more credits returns to the form with its text', async ({
  page,
}) => {
  await openApp(page, '/apps/email-composer', { account: 'free-exhausted' });
  const instructions = getField(page, 'What should it say?');
  await instructions.fill('Ask for Friday off');
  await getButton(page, 'Generate').click();
  await buySelectedPlan(page);
  await expect(getButton(page, 'Generate')).toBeVisible();
  await expect(instructions).toHaveValue('Ask for Friday off');
});

test('a purchase that missed the server is submitted at the next launch', async ({
  page,
}) => {
  await openApp(page, '/apps/contract-analyzer', { account: 'free' });
  await page.route('**/billing/purchases', route => route.abort());
  await buySelectedPlan(page);
  await getText(page, /Your payment went through/).waitFor();
  await page.unrouteAll();
  await page.reload();
  await expect(getButton(page, 'Generate')).toBeVisible();
});

test("an owner's downgrade locks the member out", async ({ page, browser }) => {
  const memberEmail = createEmail();
  await openApp(page, '/account', { account: 'premium' });
  await sendInvite(page, memberEmail);
  await getHeading(page, 'Family · 2 of 6').waitFor();

  const memberPage = await browser.newPage();
  await openApp(memberPage, '/', { account: 'free', email: memberEmail });
  await getButton(memberPage, 'View invite').click();
  await getButton(memberPage, 'Join').click();
  await getButton(memberPage, 'Leave family').waitFor();
  await getButton(memberPage, 'Back').click();
  await expect(getButton(memberPage, 'Contract Analyzer')).toBeVisible();

  await getButton(page, 'Change plan').click();
  await page.getByRole('radio', { name: /^Starter/ }).click();
  await buySelectedPlan(page);
  await getText(page, /Sharing is paused/).waitFor();

  await memberPage.reload();
  await expect(
    getButton(memberPage, 'Contract Analyzer, locked'),
  ).toBeVisible();
  await memberPage.close();
});

test('removing a member frees a seat', async ({ page }) => {
  await openApp(page, '/account', { account: 'premium-family-full' });
  await getButton(page, 'Remove Lea').click();
  await getButton(page, 'Remove').click();
  await expect(getHeading(page, 'Family · 5 of 6')).toBeVisible();
});

test('deleting the account returns to Home as a guest', async ({ page }) => {
  await openApp(page, '/account', { account: 'premium-family-full' });
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();
  await expect(getButton(page, 'Contract Analyzer, locked')).toBeVisible();
});
