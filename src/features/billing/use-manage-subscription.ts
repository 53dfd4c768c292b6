import { useShowError, useShowToast } from '@/components/Toast';
import { defineTranslations } from '@/i18n/translations';
import { useServices } from '@/services/services-context';
import { useSession } from '../session/session-slice';

const { useTranslate } = defineTranslations('billing', {
  en: {
    manage: 'Manage subscription',
    apple:
      'You subscribed through the App Store. Manage it in your Apple Account.',
    google:
      'You subscribed through Google Play. Manage it in your Google Account.',
  },
  de: {
    manage: 'Abo verwalten',
    apple:
      'Dein Abo läuft über den App Store. Verwalte es in deinem Apple Account.',
    google:
      'Dein Abo läuft über Google Play. Verwalte es in deinem Google-Konto.',
  },
});

/** Returns the store of the user's subscription, if that is not this phone's store. */
export function useOtherStore(): 'apple' | 'google' | null {
  const { billing } = useServices();
  const store = useSession().user?.subscriptionStore;
  return (store === 'apple' || store === 'google') && store !== billing.store
    ? store
    : null;
}

/** The action that opens the store's subscription settings, or says where they are. */
export function useManageSubscription(): { label: string; onPress(): void } {
  const t = useTranslate();
  const { billing } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const otherStore = useOtherStore();
  return {
    label: t('manage'),
    onPress: () =>
      otherStore
        ? showToast({ message: t(otherStore) })
        : billing.openSubscriptionSettings().catch(showError),
  };
}
