import React from 'react';
import { View } from 'react-native';
import type { Schemas, User } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { getUserName } from '@/features/session/user';
import {
  useAcceptInviteMutation,
  useDeleteInviteMutation,
} from '../family-api';
import { useFamilyChange } from '../hooks/use-family-change';
import { useTranslate } from '../locales';
import { OwnSubscriptionNotice } from './OwnSubscriptionNotice';

interface ReceivedInviteCardProps {
  invite: Schemas['ReceivedInvite'];
  user: User;
}

export function ReceivedInviteCard({
  invite,
  user,
}: ReceivedInviteCardProps): React.JSX.Element {
  const t = useTranslate();
  const reportChange = useFamilyChange();
  const [acceptInvite, acceptance] = useAcceptInviteMutation();
  const [deleteInvite, deletion] = useDeleteInviteMutation();
  const name = getUserName(invite.owner);
  return (
    <Card className="gap-3 pb-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={44} />
        <View className="flex-1">
          <Text role="heading" weight="semibold">
            {t('receivedTitle', { name })}
          </Text>
          <Text variant="secondary" tone="muted">
            {invite.owner.email}
          </Text>
        </View>
      </View>
      <Text variant="label" weight="regular">
        {t('receivedMessage')}
      </Text>
      <OwnSubscriptionNotice user={user} />
      <View className="gap-1">
        <Button
          label={t('join')}
          isBusy={acceptance.isLoading}
          onPress={() => reportChange(acceptInvite(invite.id), t('joined'))}
        />
        <Button
          variant="plain"
          label={t('decline')}
          isBusy={deletion.isLoading}
          onPress={() => reportChange(deleteInvite(invite.id), t('declined'))}
        />
      </View>
    </Card>
  );
}
