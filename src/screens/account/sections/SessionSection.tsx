import React, { useState } from 'react';
import type { User } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { useShowError, useShowToast } from '@/components/Toast';
import { useRootNavigation } from '@/features/catalog/routes';
import {
  countAccountRecords,
  deleteAccount,
  signOutOtherDevices,
} from '@/features/session/account-thunks';
import { signOut } from '@/features/session/session-thunks';
import { useAppDispatch } from '@/store/store';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { useTranslate } from '../locales';

interface SessionSectionProps {
  user: User;
  ownsFamily: boolean;
}

export function SessionSection({
  user,
  ownsFamily,
}: SessionSectionProps): React.JSX.Element {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const showError = useShowError();
  const [openSheet, setOpenSheet] = useState<
    'signOut' | 'otherDevices' | 'delete' | null
  >(null);
  const [counts, setCounts] = useState({ total: 0, unsent: 0 });
  const closeSheet = (): void => setOpenSheet(null);

  const runSignOut = (): Promise<void> =>
    dispatch(signOut()).then(() => navigation.popTo('Home'), showError);

  const requestSignOut = async (): Promise<void> => {
    const newCounts = await dispatch(countAccountRecords());
    setCounts(newCounts);
    return newCounts.unsent > 0 ? setOpenSheet('signOut') : runSignOut();
  };

  const requestDeletion = async (): Promise<void> => {
    setCounts(await dispatch(countAccountRecords()));
    setOpenSheet('delete');
  };

  const runDeletion = async (recordAction: 'keep' | 'erase'): Promise<void> => {
    await dispatch(deleteAccount(recordAction));
    showToast({ message: t('deleted') });
    navigation.popTo('Home');
  };

  const runSignOutOthers = (): Promise<void> =>
    dispatch(signOutOtherDevices()).then(
      () => showToast({ message: t('othersSignedOut') }),
      showError,
    );

  return (
    <>
      <RowGroup className="mt-2">
        <ListRow
          title={t('signOutOthers')}
          onPress={() => setOpenSheet('otherDevices')}
        />
        <ListRow
          title={t('signOut')}
          titleTone="danger"
          onPress={requestSignOut}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title={t('delete')}
          titleTone="danger"
          onPress={requestDeletion}
        />
      </RowGroup>
      <ConfirmSheet
        title={t('unsentTitle', { count: counts.unsent })}
        message={t('unsentMessage')}
        confirmLabel={t('signOutAnyway')}
        isOpen={openSheet === 'signOut'}
        onConfirm={runSignOut}
        onClose={closeSheet}
      />
      <ConfirmSheet
        title={t('signOutOthers')}
        message={t('signOutOthersMessage')}
        confirmLabel={t('signOutOthersConfirm')}
        isOpen={openSheet === 'otherDevices'}
        onConfirm={runSignOutOthers}
        onClose={closeSheet}
      />
      <DeleteAccountSheet
        user={user}
        ownsFamily={ownsFamily}
        noteCount={counts.total}
        isOpen={openSheet === 'delete'}
        onDelete={runDeletion}
        onClose={closeSheet}
      />
    </>
  );
}
