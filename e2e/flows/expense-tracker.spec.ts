import {
  expect,
  getButton,
  getField,
  getText,
  openApp,
  swipeToDelete,
  test,
} from '../helpers';

async function addExpense(page) {
  await getButton(page, 'Add').click();
  await getField(page, 'Amount').fill('40.00');
  await page.getByRole('radio', { name: 'Food' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, /\$40\.00/).waitFor();
}

test.beforeEach(({ page }) => openApp(page, '/apps/expense-tracker'));

test('acceptance 4: 40.00 in Food with a budget of 100 shows 40%', async ({
  page,
}) => {
  await getButton(page, 'Set a budget').click();
  await getField(page, 'Food budget').fill('100');
  await getButton(page, 'Save').click();
  await addExpense(page);
  await expect(
    page.getByRole('progressbar', { name: 'Food budget' }),
  ).toHaveAttribute('aria-valuenow', '40');
  await expect(getButton(page, /\$40\.00/)).toHaveCount(1);
});

test('an expense survives a restart', async ({ page }) => {
  await addExpense(page);
  await page.reload();
  await expect(getButton(page, /\$40\.00/)).toBeVisible();
});

test('a swipe deletes an expense', async ({ page }) => {
  await addExpense(page);
  await swipeToDelete(page, getButton(page, /\$40\.00/));
  await expect(getText(page, 'No entries yet')).toBeVisible();
});
