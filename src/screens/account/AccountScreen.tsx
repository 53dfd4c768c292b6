import React from 'react';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { PlanBadge } from '@/features/catalog/PlanBadge';
import type { RootScreenProps } from '@/features/catalog/routes';
import { useSession } from '@/features/session/session-slice';
import { signOut } from '@/features/session/session-thunks';
import { getUserName } from '@/features/session/user';
import { useCommonTranslate } from '@/i18n/common';
import { defineTranslations } from '@/i18n/translations';
import { useAppDispatch } from '@/store/store';

const { useTranslate } = defineTranslations('account', {
  en: { title: 'Account', signOut: 'Sign out' },
  de: { title: 'Konto', signOut: 'Abmelden' },
});

export function AccountScreen({
  navigation,
}: RootScreenProps<'Account'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const dispatch = useAppDispatch();
  const { user } = useSession();
  return (
    <Screen title={t('title')}>
      {user ? (
        <RowGroup>
          <ListRow
            leading={<Avatar name={getUserName(user)} size={52} />}
            title={getUserName(user)}
            subtitle={user.email}
            trailing={<PlanBadge />}
          />
          <ListRow
            title={t('signOut')}
            titleTone="danger"
            onPress={() =>
              dispatch(signOut()).then(() => navigation.popTo('Home'))
            }
          />
        </RowGroup>
      ) : (
        <Button
          label={tCommon('signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Screen>
  );
}
