import times from 'lodash-es/times';
import { planNotifications } from './plan-notifications';

const NOW = new Date('2027-02-10T00:00:00Z');
const HOUR_MS = 3_600_000;

function createReminder(hoursFromNow, kind = 'dated') {
  return {
    miniAppId: 'tasks',
    recordId: `${kind}-${hoursFromNow}`,
    title: kind,
    body: '',
    kind,
    triggerAt: new Date(NOW.getTime() + hoursFromNow * HOUR_MS),
  };
}

it('schedules nothing in the past', () => {
  expect(
    planNotifications([createReminder(-1), createReminder(0)], NOW),
  ).toEqual([]);
});

it('points each notification at its record', () => {
  expect(planNotifications([createReminder(1)], NOW)[0].target).toEqual({
    miniAppId: 'tasks',
    recordId: 'dated-1',
  });
});

it('keeps a distant dated reminder ahead of daily ones', () => {
  const reminders = [
    ...times(60, index => createReminder(index + 1, 'daily')),
    createReminder(1000),
  ];
  expect(planNotifications(reminders, NOW).map(({ title }) => title)).toContain(
    'dated',
  );
});

it('uses the 50th slot to ask the user to open the app', () => {
  const notifications = planNotifications(
    times(51, index => createReminder(index + 1)),
    NOW,
  );
  expect(notifications.slice(49)).toMatchObject([
    {
      body: 'Open Sundry to keep getting them.',
      triggerAt: NOW.getTime() + 50 * HOUR_MS,
    },
  ]);
});
