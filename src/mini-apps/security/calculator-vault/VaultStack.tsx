import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { useCallback, useMemo } from 'react';
import {
  useDependencies,
  useUnlockedQuery,
} from '@/features/app-lock/use-unlocked-query';
import { STACK_OPTIONS } from '@/features/catalog/routes';
import { listFiles } from './repository';
import { ChangePinScreen, VaultExportScreen } from './screens/ProtectedScreens';
import { VaultFileScreen } from './screens/VaultFileScreen';
import { VaultFilesScreen } from './screens/VaultFilesScreen';
import { VaultContext, type VaultRoutes } from './vault-context';

const Stack = createNativeStackNavigator<VaultRoutes>();

interface VaultStackProps {
  vaultKey: Uint8Array;
  onLock(): void;
}

export function VaultStack({
  vaultKey,
  onLock,
}: VaultStackProps): React.JSX.Element {
  const { database, services } = useDependencies();
  const vault = useMemo(
    () => ({ database, services, key: vaultKey }),
    [database, services, vaultKey],
  );
  const query = useUnlockedQuery(useCallback(() => listFiles(vault), [vault]));
  return (
    <VaultContext.Provider value={{ vault, query, lockVault: onLock }}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="VaultFiles" component={VaultFilesScreen} />
        <Stack.Screen name="VaultFile" component={VaultFileScreen} />
        <Stack.Screen name="VaultChangePin" component={ChangePinScreen} />
        <Stack.Screen name="VaultExport" component={VaultExportScreen} />
      </Stack.Navigator>
    </VaultContext.Provider>
  );
}
