import Hourglass from 'lucide-react-native/icons/hourglass';
import Users from 'lucide-react-native/icons/users';
import React from 'react';
import { Banner, OfflineBanner } from '@/components/Banner';
import { useTrialDaysLeft } from '@/features/catalog/PlanBadge';
import { useRootNavigation } from '@/features/catalog/routes';
import { useSession } from '@/features/session/session-slice';
import { useCommonTranslate } from '@/i18n/common';
import { useIsOnline } from '@/store/connectivity';
import { useTranslate } from '../locales';

const TRIAL_NOTICE_DAYS = 2;

export function HomeNotices(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const { status, user } = useSession();
  const trialDaysLeft = useTrialDaysLeft();
  return (
    <>
      {!isOnline && <OfflineBanner />}
      {status === 'expired' && (
        <Banner
          tone="warning"
          message={tCommon('errors.unauthorized')}
          action={{
            label: tCommon('signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
      {user?.hasFamilyInvite && (
        <Banner
          icon={Users}
          message={t('familyInvite')}
          action={{
            label: t('viewInvite'),
            onPress: () => navigation.navigate('Account'),
          }}
        />
      )}
      {trialDaysLeft > 0 && trialDaysLeft <= TRIAL_NOTICE_DAYS && (
        <Banner
          tone="warning"
          icon={Hourglass}
          message={t('trialEnding', { count: trialDaysLeft })}
          action={{
            label: t('seePlans'),
            onPress: () => navigation.navigate('Paywall'),
          }}
        />
      )}
    </>
  );
}
