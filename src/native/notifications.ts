import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import escape from 'lodash-es/escape';
import { Platform } from 'react-native';
import type {
  Notifications,
  NotificationTarget,
  ScheduledNotification,
} from '@/services/notifications';

const CHANNEL_ID = 'reminders';

let tapListener: ((target: NotificationTarget) => void) | undefined;
// Two overlapping replacements would interleave their cancel and create calls.
let lastReplacement: Promise<unknown> = Promise.resolve();

function reportTap(notification: Notification | undefined): void {
  if (typeof notification?.data?.target === 'string') {
    tapListener?.(JSON.parse(notification.data.target));
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportTap(detail.notification);
  }
}

// Android delivers a tap here while the app is in the background.
notifee.onBackgroundEvent(handleEvent);

async function replaceTriggers(
  scheduled: ScheduledNotification[],
  channelName: string,
): Promise<void> {
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
  });
  const { android } = await notifee.getNotificationSettings();
  const alarmType =
    android.alarm === AndroidNotificationSetting.ENABLED
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const { id, title, body, triggerAt, target } of scheduled) {
    // Notifee rejects a trigger whose time has passed since it was planned.
    if (triggerAt > Date.now()) {
      await notifee.createTriggerNotification(
        {
          id,
          title: escapeForPlatform(title),
          body: escapeForPlatform(body),
          data: target ? { target: JSON.stringify(target) } : {},
          android: {
            channelId: CHANNEL_ID,
            smallIcon: 'logo',
            visibility: AndroidVisibility.PRIVATE,
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: triggerAt,
          alarmManager: { type: alarmType },
        },
      );
    }
  }
}

/** Notifee renders a notification's text as HTML on Android. */
function escapeForPlatform(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

export const notifications: Notifications = {
  replaceScheduled(scheduled, channelName) {
    const replacement = lastReplacement.then(() =>
      replaceTriggers(scheduled, channelName),
    );
    lastReplacement = replacement.catch(() => undefined);
    return replacement;
  },
  subscribeToTaps(listener) {
    tapListener = listener;
    notifee
      .getInitialNotification()
      .then(initial => reportTap(initial?.notification));
    const unsubscribe = notifee.onForegroundEvent(handleEvent);
    return () => {
      tapListener = undefined;
      unsubscribe();
    };
  },
};
