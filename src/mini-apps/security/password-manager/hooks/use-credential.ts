import { useCallback } from 'react';
import {
  type UnlockedQuery,
  useUnlockedQuery,
} from '@/features/app-lock/use-unlocked-query';
import type { Dependencies } from '@/store/dependencies';
import { useCredentials } from '../credentials-context';
import { type ListedCredential, readSecret } from '../repository';
import type { CredentialSecret } from '../schema';

/** Returns a login, and reads its secret from the keychain. */
export function useCredential(id?: string): {
  credential?: ListedCredential;
  secret: UnlockedQuery<CredentialSecret | undefined>;
} {
  const credential = useCredentials().query.data?.find(row => row.id === id);
  const secretRef = credential?.secretRef;
  const loadSecret = useCallback(
    async (dependencies: Dependencies) =>
      secretRef ? readSecret(dependencies, secretRef) : undefined,
    [secretRef],
  );
  return { credential, secret: useUnlockedQuery(loadSecret) };
}
