import {
  chooseStatement,
  GERMAN_STATEMENT,
  reopenConverterOffline,
} from '../finance-helpers';
import {
  expect,
  getButton,
  getField,
  getText,
  openApp,
  test,
} from '../helpers';

test('acceptance 6: cached rates convert 10 USD to EUR offline, with their date', async ({
  page,
}) => {
  await openApp(page, '/apps/currency-converter');
  await reopenConverterOffline(page);
  await getField(page, 'Amount').fill('10');
  await expect(getButton(page, 'Result: 9.21 EUR')).toBeVisible();
  await expect(getText(page, /Using rates from \w+ \d+/)).toBeVisible();
});

test('a statement in euros is imported and converted', async ({ page }) => {
  await openApp(page, '/apps/expense-tracker');
  await chooseStatement(page, GERMAN_STATEMENT);
  await getButton(page, 'Import 3 entries').click();
  await expect(getButton(page, /Miete.*€3,000\.00.*\$3,257\.33/)).toBeVisible();
});

test('a paid bill gets its successor and goes to Expense Tracker', async ({
  page,
}) => {
  await openApp(page, '/apps/bill-reminders', {
    account: 'pro',
    now: '2027-01-31T12:00:00',
  });
  await getButton(page, 'Add').click();
  await getField(page, 'Amount').fill('950');
  await getField(page, 'Name').fill('Rent');
  await getButton(page, 'Save').click();
  await page.getByRole('checkbox', { name: 'Rent paid' }).click();
  await expect(getText(page, 'Feb 28 · Monthly')).toBeVisible();
  await getButton(page, 'Add as expense').click();
  await getButton(page, 'Expense Tracker').click();
  await expect(getField(page, 'Amount')).toHaveValue('950.00');
});

test('a holding quoted in euros shows its gain in dollars', async ({
  page,
}) => {
  await openApp(page, '/apps/investment-tracker', { account: 'pro' });
  await getButton(page, 'Add').click();
  await getField(page, 'Symbol').fill('sap');
  await getField(page, 'Quantity').fill('10');
  await getField(page, 'Total paid').fill('2000');
  await getButton(page, 'Save').click();
  await expect(
    getButton(page, /228\.65.EUR.*\$2,482\.63.*\+\$482\.63/),
  ).toBeVisible();
});

test('a loan shows its payment and schedule', async ({ page }) => {
  await openApp(page, '/apps/loan-calculator', { account: 'pro' });
  await getField(page, 'Loan amount').fill('200,000');
  await getField(page, 'Term').fill('30');
  await getButton(page, 'Show schedule').click();
  await getButton(page, /^Year 30/).click();
  await expect(getText(page, 'Month 360: $1,200.14')).toBeVisible();
});

test('three shares sum to the total', async ({ page }) => {
  await openApp(page, '/apps/tip-splitter');
  await getField(page, 'Amount').fill('100');
  await getButton(page, 'Increase People').click();
  await expect(getText(page, '$38.33')).toHaveCount(2);
  await expect(getText(page, '$38.34').first()).toBeVisible();
});
