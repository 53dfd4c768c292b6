export interface NotificationTarget {
  miniAppId: string;
  recordId?: string;
}

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  triggerAt: number;
  /** What a tap opens; only the app itself when omitted. */
  target?: NotificationTarget;
}

export interface Notifications {
  /** Makes `notifications` the only pending ones. `channelName` is shown in Android's settings. */
  replaceScheduled(
    notifications: ScheduledNotification[],
    channelName: string,
  ): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
