import {
  expect,
  getButton,
  getField,
  getText,
  openApp,
  test,
} from '../helpers';

const WEDNESDAY = { now: '2027-02-10T12:00:00' };

test('check-ins on the two previous days give a streak of 2', async ({
  page,
}) => {
  await openApp(page, '/apps/habit-tracker', WEDNESDAY);
  await getButton(page, 'Add').click();
  await getField(page, 'Name').fill('Read');
  await getButton(page, 'Save').click();
  await getButton(page, /^Read/).click();
  await page.getByRole('checkbox', { name: 'Monday, February 8' }).click();
  await page.getByRole('checkbox', { name: 'Tuesday, February 9' }).click();
  await expect(getText(page, /^2 days$/)).toBeVisible();
});

test('quick add schedules a task', async ({ page }) => {
  await openApp(page, '/apps/tasks', WEDNESDAY);
  await getField(page, 'New task').fill('pay rent friday 9am');
  await getField(page, 'New task').press('Enter');
  await expect(getButton(page, /^pay rent 9:00/)).toBeVisible();
  await expect(getText(page, 'Feb 12 · Fri')).toBeVisible();
});

test('a new event shows its countdown', async ({ page }) => {
  await openApp(page, '/apps/event-reminders', WEDNESDAY);
  await getButton(page, 'Add').click();
  await getField(page, 'Title').fill('Concert');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Concert.*In 7 days/)).toBeVisible();
});

test('the focus timer runs on through a restart', async ({ page }) => {
  await openApp(page, '/apps/focus-timer', WEDNESDAY);
  await getButton(page, 'Start').click();
  await getButton(page, 'Pause').waitFor();
  await openApp(page, '/apps/focus-timer', { now: '2027-02-10T12:27:00' });
  await expect(
    page.getByRole('img', { name: /^Short break, [23]:/ }),
  ).toBeVisible();
});

test('a bought item is suggested again', async ({ page }) => {
  await openApp(page, '/apps/shopping-list');
  await getField(page, 'New item').fill('500 g flour');
  await getButton(page, 'Add').click();
  await page.getByRole('checkbox', { name: 'flour' }).click();
  await getButton(page, 'Remove bought items').click();
  await getButton(page, '+ flour').click();
  await expect(page.getByRole('checkbox', { name: 'flour' })).not.toBeChecked();
});
