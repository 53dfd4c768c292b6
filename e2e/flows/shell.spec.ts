import {
  createEmail,
  expect,
  getButton,
  getField,
  getHeading,
  getText,
  openApp,
  signIn,
  test,
} from '../helpers';

test('acceptance 1: a new guest sees alphabetical tiles, with locks on Pro tools', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Continue as guest').click();
  await expect(getButton(page, 'Contract Analyzer, locked')).toBeVisible();
  const labels = await page
    .getByTestId('mini-app-tile')
    .evaluateAll(tiles => tiles.map(tile => tile.ariaLabel));
  expect(labels).toEqual([...labels].sort(new Intl.Collator('en').compare));
});

test('acceptance 2: signing in starts a trial that opens a Pro tool', async ({
  page,
}) => {
  await page.goto('/');
  await signIn(page);
  await getButton(page, 'Contract Analyzer').click();
  await expect(getButton(page, 'Generate')).toBeVisible();
});

test('a locked tile opens the Paywall', async ({ page }) => {
  await openApp(page, '/', { account: 'free' });
  await getButton(page, 'Contract Analyzer, locked').click();
  await expect(getHeading(page, 'Unlock Contract Analyzer')).toBeVisible();
});

test('a wrong code shows the attempts left', async ({ page }) => {
  await page.goto('/');
  await getField(page, 'Email').fill(createEmail());
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill('000000');
  await expect(getText(page, '4 attempts left')).toBeVisible();
});

test('the session survives a restart', async ({ page }) => {
  await page.goto('/');
  await signIn(page);
  await getText(page, 'Trial · 7 days').waitFor();
  await page.reload();
  await expect(getText(page, 'Trial · 7 days')).toBeVisible();
});
