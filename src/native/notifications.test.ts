import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { notifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const REMINDER = {
  id: '1',
  title: 'Rent <b>',
  body: '',
  triggerAt: Date.now() + 3_600_000,
  target: { miniAppId: 'tasks', recordId: 'a' },
};

beforeEach(() => jest.clearAllMocks());

it('skips a trigger whose time has passed', async () => {
  await notifications.replaceScheduled(
    [{ ...REMINDER, triggerAt: 1 }, REMINDER],
    'Reminders',
  );
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
});

it('keeps a title from being read as HTML on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await notifications.replaceScheduled([REMINDER], 'Reminders');
  platform.restore();
  expect(notifee.createTriggerNotification.mock.calls[0][0].title).toBe(
    'Rent &lt;b&gt;',
  );
});

it('reports the target of a tapped notification', async () => {
  const listener = jest.fn();
  await notifications.replaceScheduled([REMINDER], 'Reminders');
  notifications.subscribeToTaps(listener);
  const [notification] = notifee.createTriggerNotification.mock.calls[0];
  await notifee.onForegroundEvent.mock.calls[0][0]({
    type: EventType.PRESS,
    detail: { notification },
  });
  expect(listener).toHaveBeenCalledWith(REMINDER.target);
});
