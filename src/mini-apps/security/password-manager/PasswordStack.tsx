import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { useState } from 'react';
import { AppLock } from '@/features/app-lock/AppLock';
import { useUnlockedQuery } from '@/features/app-lock/use-unlocked-query';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import { CredentialsContext, type PasswordRoutes } from './credentials-context';
import type { ParsedExport } from './parse-export';
import { listCredentials } from './repository';
import { CredentialExportScreen } from './screens/CredentialExportScreen';
import { CredentialFormScreen } from './screens/CredentialFormScreen';
import { CredentialImportScreen } from './screens/CredentialImportScreen';
import { CredentialListScreen } from './screens/CredentialListScreen';
import { CredentialScreen } from './screens/CredentialScreen';

const Stack = createNativeStackNavigator<PasswordRoutes>();

function UnlockedStack(): React.JSX.Element {
  const query = useUnlockedQuery(listCredentials);
  const [pendingImport, setPendingImport] = useState<ParsedExport>();
  return (
    <CredentialsContext.Provider
      value={{ query, pendingImport, setPendingImport }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="CredentialList" component={CredentialListScreen} />
        <Stack.Screen name="Credential" component={CredentialScreen} />
        <Stack.Screen
          name="CredentialExport"
          component={CredentialExportScreen}
        />
        <Stack.Screen
          name="CredentialForm"
          component={CredentialFormScreen}
          options={SLIDE_UP_OPTIONS}
        />
        <Stack.Screen
          name="CredentialImport"
          component={CredentialImportScreen}
          options={SLIDE_UP_OPTIONS}
        />
      </Stack.Navigator>
    </CredentialsContext.Provider>
  );
}

export function PasswordStack(): React.JSX.Element {
  return (
    <AppLock>
      <UnlockedStack />
    </AppLock>
  );
}
