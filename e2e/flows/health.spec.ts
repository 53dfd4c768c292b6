import {
  chooseFile,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  test,
} from '../helpers';

const openTracker = (page, id) =>
  openApp(page, `/apps/${id}`, { account: 'pro' });
const getChart = (page, name) => page.getByRole('img', { name });

test('Water Tracker charts two taps', async ({ page }) => {
  await openTracker(page, 'water-tracker');
  await getButton(page, 'Add 250 ml').click();
  await getButton(page, 'Add 500 ml').click();
  await expect(getChart(page, '0.75 L of 2 L')).toBeVisible();
});

test("Pedometer charts the phone's week", async ({ page }) => {
  await openTracker(page, 'pedometer');
  await getButton(page, 'Start counting').click();
  await expect(getChart(page, /12,330.*7,412/)).toBeVisible();
});

test('Sleep Optimizer charts a night', async ({ page }) => {
  await openApp(page, '/apps/sleep-optimizer', {
    account: 'pro',
    now: '2027-01-11T12:00:00Z',
  });
  await getButton(page, 'Add').click();
  await getButton(page, 'Save').click();
  await expect(getChart(page, /8 h 00$/)).toBeVisible();
});

test('Meditation Guide charts a finished session', async ({ page }) => {
  await openApp(page, '/apps/meditation-guide', {
    account: 'pro',
    now: '2027-01-11T12:00:00Z',
  });
  await getButton(page, /Arrive/).click();
  await getText(page, /Sit comfortably/).waitFor();
  await page.evaluate("previewServices.clock.setNow('2027-01-11T12:10:00Z')");
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(getChart(page, /3 min$/)).toBeVisible();
});

test('Calorie Tracker saves a corrected estimate', async ({ page }) => {
  await openTracker(page, 'calorie-tracker');
  await getButton(page, 'Add').click();
  await getField(page, 'What did you eat?').fill('Pasta and salad');
  await getButton(page, 'Estimate with AI').click();
  await getField(page, 'kcal').first().fill('500');
  await getButton(page, 'Save').click();
  await expect(getChart(page, '630 of 2,000 kcal')).toBeVisible();
});

test('Health Tracker charts a blood pressure', async ({ page }) => {
  await openTracker(page, 'health-tracker');
  await page.getByRole('radio', { name: 'Blood pressure' }).click();
  await getButton(page, 'Add').click();
  await getField(page, 'Systolic (mmHg)').fill('121');
  await getField(page, 'Diastolic (mmHg)').fill('79');
  await getButton(page, 'Save').click();
  await expect(getChart(page, /121\/79 mmHg/)).toBeVisible();
});

test('Journal keeps an entry with its insight and marks the calendar', async ({
  page,
}) => {
  await openTracker(page, 'journal');
  await getButton(page, 'Add').click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await getField(page, 'Entry').fill('A calm day');
  await getButton(page, 'Get an AI insight').click();
  await getText(page, /not professional advice/).waitFor();
  await getButton(page, 'Back').click();
  await expect(getText(page, '4 of 5')).toBeVisible();
});

test('a protected Journal is left out of search', async ({ page }) => {
  await openApp(page, '/apps/journal', { account: 'pro', data: 'sample' });
  await getButton(page, 'More').click();
  await getButton(page, 'Protect with app lock').click();
  await page.waitForFunction(
    "localStorage['async-storage:preferences'].includes('protectedMiniAppIds')",
  );
  await page.goto('/');
  await page.getByRole('textbox').fill('cleared my head');
  await expect(getText(page, 'No matches')).toBeVisible();
});

test('Medical Records shows a stored PDF', async ({ page }) => {
  await openTracker(page, 'medical-records');
  await getButton(page, 'Add').click();
  await getButton(page, /Add a PDF/).click();
  await chooseFile(
    page,
    getButton(page, 'Choose a file'),
    'lab.pdf',
    '%PDF-1.4',
    'application/pdf',
  );
  await getField(page, 'Title').fill('Blood test');
  await getButton(page, 'Save').click();
  await getButton(page, /Blood test/).click();
  await expect(page.getByTitle('lab.pdf')).toBeVisible();
});
