import React, { useState } from 'react';
import { ErrorState } from '@/components/EmptyState';
import { AutoLock } from '@/features/app-lock/AutoLock';
import { hasPin } from '@/features/app-lock/pin';
import {
  useDependencies,
  useUnlockedQuery,
} from '@/features/app-lock/use-unlocked-query';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import type { Dependencies } from '@/store/dependencies';
import { usePreference } from '@/store/preferences';
import { IS_DISGUISED } from './preferences';
import { hasFiles } from './repository';
import { CalculatorScreen } from './screens/CalculatorScreen';
import { RecoveryScreen } from './screens/RecoveryScreen';
import { SetupScreen } from './screens/SetupScreen';
import { readVaultKey, VAULT_PIN } from './vault-access';
import { VaultStack } from './VaultStack';

async function loadStatus(
  dependencies: Dependencies,
): Promise<{ hasVaultPin: boolean; hasVaultFiles: boolean }> {
  return {
    hasVaultPin: await hasPin(dependencies.services, VAULT_PIN),
    hasVaultFiles: await hasFiles(dependencies),
  };
}

export function CalculatorVaultScreen(): React.JSX.Element {
  const { services } = useDependencies();
  const { data: status, error, refetch } = useUnlockedQuery(loadStatus);
  const [isDisguised, setIsDisguised] = usePreference(IS_DISGUISED);
  const [key, setKey] = useState<Uint8Array>();
  const [isRecovering, setIsRecovering] = useState(false);

  const lockVault = (): void => {
    setKey(undefined);
    setIsRecovering(false);
  };
  const unlockVault = async (): Promise<void> =>
    setKey(await readVaultKey(services));
  const finishSetup = (): void => {
    setIsDisguised(true);
    refetch();
  };

  if (!status) {
    return (
      <MiniAppScreen>
        {!!error && <ErrorState error={error} onRetry={refetch} />}
      </MiniAppScreen>
    );
  }
  // The iOS keychain outlives a reinstallation, so a PIN alone does not mean that a vault exists.
  if (!status.hasVaultPin || !(isDisguised || status.hasVaultFiles)) {
    return <SetupScreen onFinish={finishSetup} />;
  }
  if (key || isRecovering) {
    return (
      <AutoLock onLock={lockVault}>
        {key ? (
          <VaultStack vaultKey={key} onLock={lockVault} />
        ) : (
          <RecoveryScreen onRecover={unlockVault} onCancel={lockVault} />
        )}
      </AutoLock>
    );
  }
  return (
    <CalculatorScreen
      onUnlock={unlockVault}
      onRecover={() => setIsRecovering(true)}
    />
  );
}
