import type {
  Notifications,
  NotificationTarget,
  ScheduledNotification,
} from '@/services/notifications';

export class FakeNotifications implements Notifications {
  scheduled: ScheduledNotification[] = [];
  private tapListener?: (target: NotificationTarget) => void;

  async replaceScheduled(
    notifications: ScheduledNotification[],
  ): Promise<void> {
    this.scheduled = notifications;
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
    this.tapListener = listener;
    return () => (this.tapListener = undefined);
  }

  tapNotification({ target }: ScheduledNotification): void {
    if (target) {
      this.tapListener?.(target);
    }
  }
}
