import sortBy from 'lodash-es/sortBy';
import type { ScheduledNotification } from '@/services/notifications';
import type { WithMiniAppId } from '../catalog/collect-contributions';
import type { Reminder } from '../catalog/contributions';
import { translate } from './locales';

/** Android keeps about 50 pending triggers, and iOS 64. */
export const MAX_NOTIFICATION_COUNT = 50;

/** When the reminders do not fit, the last slot asks the user to open the app, at the time of the first one left out. */
export function planNotifications(
  reminders: WithMiniAppId<Reminder>[],
  now: Date,
): ScheduledNotification[] {
  const upcoming = sortBy(
    reminders.filter(reminder => reminder.triggerAt > now),
    [reminder => reminder.kind !== 'dated', reminder => reminder.triggerAt],
  );
  const keptCount =
    upcoming.length > MAX_NOTIFICATION_COUNT
      ? MAX_NOTIFICATION_COUNT - 1
      : upcoming.length;
  const notifications: ScheduledNotification[] = upcoming
    .slice(0, keptCount)
    .map(({ miniAppId, recordId, title, body, triggerAt }, index) => ({
      // The time keeps a new notification from replacing one that is still displayed.
      id: `${triggerAt.getTime()}-${index}`,
      title,
      body,
      triggerAt: triggerAt.getTime(),
      target: { miniAppId, recordId },
    }));
  if (keptCount < upcoming.length) {
    notifications.push({
      id: 'overflow',
      title: translate('overflowTitle'),
      body: translate('overflowBody'),
      triggerAt: Math.min(
        ...upcoming
          .slice(keptCount)
          .map(reminder => reminder.triggerAt.getTime()),
      ),
    });
  }
  return notifications;
}
