import React, { useState } from 'react';
import { View } from 'react-native';
import type { User } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { PlanBadge } from '@/features/catalog/PlanBadge';
import { updateDisplayName } from '@/features/session/account-thunks';
import { getUserName } from '@/features/session/user';
import { useCommonTranslate } from '@/i18n/common';
import { useAppDispatch } from '@/store/store';
import { TextPromptSheet } from '../components/TextPromptSheet';
import { useTranslate } from '../locales';

interface ProfileSectionProps {
  user: User;
}

export function ProfileSection({
  user,
}: ProfileSectionProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const dispatch = useAppDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const name = getUserName(user);
  return (
    <>
      <RowGroup>
        <View className="flex-row items-center gap-3 p-4">
          <Avatar name={name} size={52} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row items-center justify-between gap-2">
              <Text variant="header" numberOfLines={1} className="shrink">
                {name}
              </Text>
              <PlanBadge />
            </View>
            <Text variant="secondary" tone="muted">
              {user.email}
            </Text>
          </View>
        </View>
        <ListRow
          title={t('editName')}
          hasChevron
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      <TextPromptSheet
        title={t('editName')}
        message={t('nameMessage')}
        label={t('name')}
        submitLabel={tCommon('save')}
        initialText={user.displayName}
        inputProps={{
          maxLength: 80,
          autoComplete: 'name',
          autoCapitalize: 'words',
        }}
        isOpen={isEditing}
        onSubmit={text => dispatch(updateDisplayName(text))}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
