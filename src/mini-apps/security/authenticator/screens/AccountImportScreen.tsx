import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import React, { useEffect } from 'react';
import { ImportPreview } from '@/features/app-lock/ImportPreview';
import { useDependencies } from '@/features/app-lock/use-unlocked-query';
import {
  type AuthenticatorRoutes,
  getIdentity,
  useAccounts,
} from '../accounts-context';
import { describeAccountError } from '../describe-error';
import { useTranslate } from '../locales';
import { getAccountTitle, type NewAccount } from '../otp';
import { addAccounts } from '../repository';

export function AccountImportScreen({
  navigation,
}: NativeStackScreenProps<
  AuthenticatorRoutes,
  'AccountImport'
>): React.JSX.Element | null {
  const t = useTranslate();
  const dependencies = useDependencies();
  const { query, pendingImport, setPendingImport } = useAccounts();
  useEffect(() => () => setPendingImport(), [setPendingImport]);
  if (!pendingImport || !query.data) {
    return null;
  }

  const identities = new Set(query.data.map(getIdentity));
  const accounts: NewAccount[] = [];
  const skipped = [...pendingImport.skipped];
  for (const account of pendingImport.accounts) {
    if (identities.has(getIdentity(account))) {
      skipped.push({ title: getAccountTitle(account), errorCode: 'duplicate' });
    } else {
      identities.add(getIdentity(account));
      accounts.push(account);
    }
  }
  return (
    <ImportPreview
      accepted={accounts.map(account => ({
        title: getAccountTitle(account),
        subtitle: account.issuer && account.label,
      }))}
      skipped={skipped.map(({ title, errorCode }) => ({
        title,
        subtitle: describeAccountError({ code: errorCode }),
      }))}
      warning={query.data.length === 0 ? t('recoveryNotice') : undefined}
      onImport={() => addAccounts(dependencies, accounts).then(query.refetch)}
      onClose={navigation.goBack}
    />
  );
}
