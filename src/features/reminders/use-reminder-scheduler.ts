import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useLanguage } from '@/i18n/translations';
import type { ScheduledNotification } from '@/services/notifications';
import { useServices } from '@/services/services-context';
import { baseApi } from '@/store/base-api';
import { useMiniApps } from '../catalog/catalog-context';
import { collectContributions } from '../catalog/collect-contributions';
import { createContributionContext } from '../catalog/contributions';
import type { MiniAppManifest } from '../catalog/manifest';
import { translate } from './locales';
import {
  MAX_NOTIFICATION_COUNT,
  planNotifications,
} from './plan-notifications';

const { usePlanRemindersQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    planReminders: build.query<
      ScheduledNotification[],
      { miniApps: MiniAppManifest[]; language: string }
    >({
      query:
        ({ miniApps }) =>
        async (dependencies, state) => {
          const context = createContributionContext(dependencies, state);
          const reminders = await collectContributions(
            miniApps,
            context.services,
            async miniApp =>
              (
                await miniApp.loadReminders?.()
              )?.(context, MAX_NOTIFICATION_COUNT + 1),
          );
          return planNotifications(reminders, context.now);
        },
      serializeQueryArgs: ({ queryArgs }) => queryArgs.language,
      providesTags: ['AnyRecord'],
    }),
  }),
});

/** Recomputes all notifications at launch, on foreground and after each write, whatever the plan. */
export function useReminderScheduler(): void {
  const { notifications, crashReporter } = useServices();
  const { data: planned, refetch } = usePlanRemindersQuery({
    miniApps: useMiniApps(),
    language: useLanguage(),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && refetch(),
    );
    return () => subscription.remove();
  }, [refetch]);

  // RTK Query keeps the identity of equal data, so an unrelated write reschedules nothing.
  useEffect(() => {
    if (planned) {
      notifications
        .replaceScheduled(planned, translate('channelName'))
        .catch(crashReporter.reportError);
    }
  }, [planned, notifications, crashReporter]);
}
