import { useFocusEffect } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import React, { useCallback } from 'react';
import type { User } from '@/api/types';
import { Banner, OfflineBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { RootScreenProps } from '@/features/catalog/routes';
import { useSession } from '@/features/session/session-slice';
import { refreshUser } from '@/features/session/session-thunks';
import { useCommonTranslate } from '@/i18n/common';
import { useIsOnline } from '@/store/connectivity';
import { useAppDispatch } from '@/store/store';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { ReceivedInviteCard } from './components/ReceivedInviteCard';
import { useGetFamilyQuery } from './family-api';
import { useTranslate } from './locales';
import { FamilySection } from './sections/FamilySection';
import { PlanSection } from './sections/PlanSection';
import { ProfileSection } from './sections/ProfileSection';
import { SessionSection } from './sections/SessionSection';

function AccountSections({
  user,
  canRequest,
}: {
  user: User;
  canRequest: boolean;
}): React.JSX.Element {
  const familyQuery = useGetFamilyQuery(user, {
    skip: !canRequest,
    refetchOnMountOrArgChange: true,
  });
  const family = familyQuery.data;
  return (
    <>
      <ProfileSection user={user} />
      {family?.receivedInvites.map(invite => (
        <ReceivedInviteCard key={invite.id} invite={invite} user={user} />
      ))}
      <PlanSection user={user} />
      {(canRequest || family) && (
        <FamilySection
          user={user}
          family={family}
          error={familyQuery.error}
          onRetry={familyQuery.refetch}
        />
      )}
      <SessionSection user={user} ownsFamily={family?.ownerId === user.id} />
    </>
  );
}

export function AccountScreen({
  navigation,
}: RootScreenProps<'Account'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { user, status } = useSession();
  const signInAction = {
    label: tCommon('signIn'),
    onPress: () => navigation.navigate('SignIn'),
  };

  useFocusEffect(useCallback(() => void dispatch(refreshUser()), [dispatch]));

  return (
    <Screen title={t('title')}>
      {!isOnline && <OfflineBanner />}
      {status === 'expired' && (
        <Banner
          tone="warning"
          message={tCommon('errors.unauthorized')}
          action={signInAction}
        />
      )}
      {user ? (
        <AccountSections
          key={user.id}
          user={user}
          canRequest={isOnline && status === 'active'}
        />
      ) : (
        <EmptyState
          icon={UserRound}
          color={CATEGORY_COLORS.productivity}
          title={t('guestTitle')}
          message={t('guestMessage')}
        >
          <Button {...signInAction} />
        </EmptyState>
      )}
    </Screen>
  );
}
