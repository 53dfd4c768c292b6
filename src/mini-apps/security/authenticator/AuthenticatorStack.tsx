import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { useState } from 'react';
import { AppLock } from '@/features/app-lock/AppLock';
import { useUnlockedQuery } from '@/features/app-lock/use-unlocked-query';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import { AccountsContext, type AuthenticatorRoutes } from './accounts-context';
import type { ParsedAccounts } from './parse-accounts';
import { listAccounts, readSecrets } from './repository';
import { AccountEditScreen } from './screens/AccountEditScreen';
import { AccountFormScreen } from './screens/AccountFormScreen';
import { AccountImportScreen } from './screens/AccountImportScreen';
import { AccountListScreen } from './screens/AccountListScreen';
import { AccountScanScreen } from './screens/AccountScanScreen';

const Stack = createNativeStackNavigator<AuthenticatorRoutes>();

function UnlockedStack(): React.JSX.Element {
  const rows = useUnlockedQuery(listAccounts);
  const secrets = useUnlockedQuery(readSecrets);
  const [pendingImport, setPendingImport] = useState<ParsedAccounts>();
  const query = {
    data:
      secrets.data &&
      rows.data?.map(row => ({
        ...row,
        secret: secrets.data?.[row.secretRef],
      })),
    error: rows.error ?? secrets.error,
    refetch() {
      secrets.refetch();
      rows.refetch();
    },
  };
  return (
    <AccountsContext.Provider
      value={{
        query,
        refetchRows: rows.refetch,
        pendingImport,
        setPendingImport,
      }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="AccountList" component={AccountListScreen} />
        <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
          <Stack.Screen name="AccountScan" component={AccountScanScreen} />
          <Stack.Screen name="AccountForm" component={AccountFormScreen} />
          <Stack.Screen name="AccountEdit" component={AccountEditScreen} />
          <Stack.Screen name="AccountImport" component={AccountImportScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </AccountsContext.Provider>
  );
}

export function AuthenticatorStack(): React.JSX.Element {
  return (
    <AppLock>
      <UnlockedStack />
    </AppLock>
  );
}
