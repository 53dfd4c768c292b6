import { createContext, useContext } from 'react';
import type { UnlockedQuery } from '@/features/app-lock/use-unlocked-query';
import type { Vault, VaultFile } from './repository';

export type VaultRoutes = {
  VaultFiles: undefined;
  VaultFile: { id: string };
  VaultChangePin: undefined;
  VaultExport: undefined;
};

interface OpenVault {
  vault: Vault;
  query: UnlockedQuery<VaultFile[]>;
  lockVault(): void;
}

export const VaultContext = createContext<OpenVault | null>(null);

export function useVault(): OpenVault {
  const openVault = useContext(VaultContext);
  if (!openVault) {
    throw new Error('useVault requires a VaultContext provider.');
  }
  return openVault;
}
