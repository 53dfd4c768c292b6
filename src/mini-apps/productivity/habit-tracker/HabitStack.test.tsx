import { screen } from '@testing-library/react-native';
import { toCalendarDate } from '@/lib/dates';
import { createTestContext } from '../../../../dev/testing/create-test-services';
import { pressButton, renderApp } from '../../../../dev/testing/render-app';
import { listReminders } from './contributions';
import { saveHabit } from './repository';
import { computeRecentCompletion } from './schedule';

// The tests' today is Monday, 15 March.
const HABIT = {
  id: 'h1',
  name: 'Read',
  targetDays: [1, 3],
  reminderTime: '21:00',
  createdOn: '2027-03-08',
  checkins: ['2027-03-10'],
};

async function createHabitContext(overrides = {}) {
  const context = await createTestContext();
  await saveHabit(context.database, { ...HABIT, ...overrides });
  return context;
}

it('checks in from the list', async () => {
  await renderApp({
    path: 'apps/habit-tracker',
    services: (await createHabitContext()).services,
  });
  await pressButton('Read', 'checkbox');
  expect(await screen.findByText('2-day streak')).toBeOnTheScreen();
});

it('restores the check-ins when a delete is undone', async () => {
  await renderApp({
    path: 'apps/habit-tracker',
    services: (await createHabitContext()).services,
  });
  for (const name of [/Read/, 'Edit', 'Delete']) {
    await pressButton(name);
  }
  await screen.findByText('No entries yet');
  await pressButton('Undo');
  expect(await screen.findByText('1-day streak')).toBeOnTheScreen();
});

it('reminds on target days that have no check-in', async () => {
  const reminders = await listReminders(
    await createHabitContext({ checkins: ['2027-03-15'] }),
    2,
  );
  expect(
    reminders.slice(0, 2).map(({ triggerAt }) => toCalendarDate(triggerAt)),
  ).toEqual(['2027-03-17', '2027-03-22']);
});

it('does not count the days before the habit began as missed', () => {
  expect(computeRecentCompletion(HABIT, '2027-03-15')).toBe(50);
});
