import Ellipsis from 'lucide-react-native/icons/ellipsis';
import React, { useState } from 'react';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { getUserName } from '@/features/session/user';
import { useCommonTranslate } from '@/i18n/common';
import { useRemoveMemberMutation } from '../family-api';
import { useFamilyChange } from '../hooks/use-family-change';
import { useTranslate } from '../locales';

interface MemberRowProps {
  member: Schemas['FamilyMember'];
  isOwner: boolean;
  isRemovable: boolean;
}

export function MemberRow({
  member,
  isOwner,
  isRemovable,
}: MemberRowProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const reportChange = useFamilyChange();
  const [removeMember] = useRemoveMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getUserName(member);
  return (
    <>
      <ListRow
        leading={<Avatar name={name} size={38} />}
        title={name}
        subtitle={isOwner ? t('organizer') : member.email}
        control={
          isRemovable && (
            <IconButton
              icon={Ellipsis}
              tone="muted"
              label={t('removeMember', { name })}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmSheet
        title={t('removeMember', { name })}
        message={t('removeMessage', { name })}
        confirmLabel={tCommon('remove')}
        isOpen={isConfirming}
        onConfirm={() =>
          reportChange(removeMember(member.id), t('removed', { name }))
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
