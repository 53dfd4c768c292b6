import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import React, { useState } from 'react';
import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/ActionSheet';
import { Badge } from '@/components/Badge';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { DAY_MS } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { useColors } from '@/theme/ThemeProvider';
import {
  useCreateInviteMutation,
  useDeleteInviteMutation,
} from '../family-api';
import { useFamilyChange } from '../hooks/use-family-change';
import { useTranslate } from '../locales';

interface InviteRowProps {
  invite: Schemas['Invite'];
}

export function InviteRow({ invite }: InviteRowProps): React.JSX.Element {
  const t = useTranslate();
  const colors = useColors();
  const { clock } = useServices();
  const reportChange = useFamilyChange();
  const [createInvite] = useCreateInviteMutation();
  const [deleteInvite] = useDeleteInviteMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, email, status, expiresAt } = invite;
  const isPending = status === 'pending';
  const dayCount = Math.max(
    1,
    Math.round((Date.parse(expiresAt) - clock.getNow().getTime()) / DAY_MS),
  );
  const resendAction = {
    label: t('inviteAgain'),
    icon: Send,
    onPress: () => reportChange(createInvite({ email }), t('inviteSent')),
  };
  const cancelAction = {
    label: t('cancelInvite'),
    icon: X,
    isDestructive: true,
    onPress: () => reportChange(deleteInvite(id), t('inviteCancelled')),
  };
  return (
    <>
      <ListRow
        leading={<IconCircle icon={Mail} color={colors.muted} />}
        title={email}
        subtitle={isPending ? t('expiresIn', { count: dayCount }) : undefined}
        trailing={
          <Badge
            tone={isPending ? 'warning' : 'muted'}
            label={t(isPending ? 'invited' : 'expired')}
          />
        }
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        title={email}
        actions={isPending ? [cancelAction] : [resendAction, cancelAction]}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
