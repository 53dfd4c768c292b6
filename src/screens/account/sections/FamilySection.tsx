import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import React, { useState } from 'react';
import type { User } from '@/api/types';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { ListSkeleton } from '@/components/Skeleton';
import { useShowToast } from '@/components/Toast';
import { selectPlans } from '@/features/catalog/plans-slice';
import { useRootNavigation } from '@/features/catalog/routes';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { AppError, getErrorDetails } from '@/lib/errors';
import { useAppSelector } from '@/store/store';
import { useColors } from '@/theme/ThemeProvider';
import { InviteRow } from '../components/InviteRow';
import { MemberRow } from '../components/MemberRow';
import { OwnSubscriptionNotice } from '../components/OwnSubscriptionNotice';
import { TextPromptSheet } from '../components/TextPromptSheet';
import {
  type Family,
  useCreateInviteMutation,
  useRemoveMemberMutation,
} from '../family-api';
import { useFamilyChange } from '../hooks/use-family-change';
import { useTranslate } from '../locales';

const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: 254,
} as const;

function FamilyDetails({
  user,
  family,
}: {
  user: User;
  family: Family;
}): React.JSX.Element {
  const t = useTranslate();
  const colors = useColors();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const reportChange = useFamilyChange();
  const [createInvite] = useCreateInviteMutation();
  const [removeMember] = useRemoveMemberMutation();
  const [openSheet, setOpenSheet] = useState<'invite' | 'leave' | null>(null);
  const seatCount = Math.max(
    ...useAppSelector(selectPlans).map(plan => plan.maxFamily),
  );
  const hasFamily = family.id !== null;
  const isOwner = family.ownerId === user.id;
  const canOrganize = isOwner || !hasFamily;
  const usedSeatCount =
    family.members.length +
    family.invites.filter(({ status }) => status === 'pending').length;
  const leaveAction = isOwner ? 'dissolve' : 'leave';
  const closeSheet = (): void => setOpenSheet(null);

  const sendInvite = async (email: string): Promise<void> => {
    const { error } = await createInvite({ email });
    if (error) {
      const isInvalid = getErrorDetails(error).code === 'invalid_request';
      throw isInvalid ? new AppError('email_invalid') : error;
    }
    showToast({ message: t('inviteSent') });
  };

  return (
    <Section
      title={
        hasFamily
          ? t('familySeats', { used: usedSeatCount, limit: seatCount })
          : t('family')
      }
    >
      {hasFamily && !family.isActive && (
        <Banner
          tone="warning"
          message={t(isOwner ? 'pausedForOwner' : 'pausedForMember')}
        />
      )}
      {family.isActive && !isOwner && <OwnSubscriptionNotice user={user} />}
      <RowGroup>
        {family.members.map(member => (
          <MemberRow
            key={member.id}
            member={member.id === user.id ? user : member}
            isOwner={member.id === family.ownerId}
            isRemovable={isOwner && member.id !== user.id}
          />
        ))}
        {family.invites
          .filter(({ status }) => status !== 'accepted')
          .map(invite => (
            <InviteRow key={invite.id} invite={invite} />
          ))}
        {canOrganize &&
          (user.planId === 'premium' ? (
            <ListRow
              leading={<IconCircle icon={UserPlus} color={colors.link} />}
              title={t('invite')}
              titleTone="link"
              subtitle={usedSeatCount >= seatCount ? t('noSeats') : undefined}
              onPress={() => setOpenSheet('invite')}
            />
          ) : (
            <ListRow
              leading={<IconCircle icon={Users} color={colors.link} />}
              title={t('shareTitle')}
              subtitle={t('shareMessage', { count: seatCount - 1 })}
              hasChevron
              onPress={() =>
                navigation.navigate('Paywall', { planId: 'premium' })
              }
            />
          ))}
        {hasFamily && (
          <ListRow
            title={t(leaveAction)}
            titleTone="danger"
            onPress={() => setOpenSheet('leave')}
          />
        )}
      </RowGroup>
      <TextPromptSheet
        title={t('invite')}
        message={t('inviteMessage')}
        label={t('email')}
        submitLabel={t('sendInvite')}
        inputProps={EMAIL_INPUT_PROPS}
        isOpen={openSheet === 'invite'}
        onSubmit={sendInvite}
        onClose={closeSheet}
      />
      <ConfirmSheet
        title={t(leaveAction)}
        message={t(`${leaveAction}Message`)}
        confirmLabel={t(`${leaveAction}Confirm`)}
        isOpen={openSheet === 'leave'}
        onConfirm={() =>
          reportChange(removeMember(user.id), t(`${leaveAction}Done`))
        }
        onClose={closeSheet}
      />
    </Section>
  );
}

interface FamilySectionProps {
  user: User;
  family?: Family;
  error: unknown;
  onRetry(): void;
}

export function FamilySection({
  user,
  family,
  error,
  onRetry,
}: FamilySectionProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  if (family) {
    return <FamilyDetails user={user} family={family} />;
  }
  return (
    <Section title={t('family')}>
      {error ? (
        <Banner
          tone="danger"
          message={describeError(error)}
          action={{ label: tCommon('retry'), onPress: onRetry }}
        />
      ) : (
        <ListSkeleton />
      )}
    </Section>
  );
}
