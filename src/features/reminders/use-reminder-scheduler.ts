import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Language } from '@/i18n/instance';
import { useLanguage } from '@/i18n/translations';
import type { ScheduledNotification } from '@/services/notifications';
import { useServices } from '@/services/services-context';
import { baseApi } from '@/store/base-api';
import { collectContributions } from '../catalog/collect-contributions';
import { createContributionContext } from '../catalog/contributions';
import { translate } from './locales';
import {
  MAX_NOTIFICATION_COUNT,
  planNotifications,
} from './plan-notifications';

const { usePlanRemindersQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    planReminders: build.query<ScheduledNotification[], Language>({
      query: () => async (dependencies, state) => {
        const context = createContributionContext(dependencies, state);
        const reminders = await collectContributions(
          dependencies,
          async miniApp =>
            (
              await miniApp.loadReminders?.()
            )?.(context, MAX_NOTIFICATION_COUNT + 1),
        );
        return planNotifications(reminders, context.now);
      },
      providesTags: ['AnyRecord'],
    }),
  }),
});

/** Recomputes all notifications at launch, on foreground and after each write, whatever the plan. */
export function useReminderScheduler(): void {
  const { notifications, crashReporter } = useServices();
  // RTK Query keeps the identity of equal data, so an unrelated write reschedules nothing.
  const { data: planned, refetch } = usePlanRemindersQuery(useLanguage());

  useEffect(() => {
    const scheduleNotifications = (
      scheduled?: ScheduledNotification[],
    ): void => {
      if (scheduled) {
        notifications
          .replaceScheduled(scheduled, translate('channelName'))
          .catch(crashReporter.reportError);
      }
    };
    scheduleNotifications(planned);
    // An unchanged plan is scheduled again too: iOS drops triggers that were created before the permission was granted.
    const subscription = AppState.addEventListener(
      'change',
      state =>
        state === 'active' &&
        refetch().then(({ data }) => scheduleNotifications(data)),
    );
    return () => subscription.remove();
  }, [planned, refetch, notifications, crashReporter]);
}
