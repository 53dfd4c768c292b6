import { createContext, useContext } from 'react';
import type { UnlockedQuery } from '@/features/app-lock/use-unlocked-query';
import type { ParsedExport } from './parse-export';
import type { ListedCredential } from './repository';

export const ARCHIVE_TYPE = 'passwords';

export type PasswordRoutes = {
  CredentialList: undefined;
  Credential: { id: string };
  CredentialForm: { id?: string };
  CredentialImport: undefined;
  CredentialExport: undefined;
};

interface Credentials {
  query: UnlockedQuery<ListedCredential[]>;
  /** Not a route parameter, since it holds secrets. */
  pendingImport?: ParsedExport;
  setPendingImport(parsed?: ParsedExport): void;
}

export const CredentialsContext = createContext<Credentials | null>(null);

export function useCredentials(): Credentials {
  const credentials = useContext(CredentialsContext);
  if (!credentials) {
    throw new Error('useCredentials requires a CredentialsContext provider.');
  }
  return credentials;
}
