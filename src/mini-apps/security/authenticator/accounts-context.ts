import { createContext, useContext } from 'react';
import type { UnlockedQuery } from '@/features/app-lock/use-unlocked-query';
import type { NewAccount } from './otp';
import type { ParsedAccounts } from './parse-accounts';
import type { TotpAccount } from './schema';

export type AuthenticatorRoutes = {
  AccountList: undefined;
  AccountScan: undefined;
  AccountForm: undefined;
  AccountEdit: { account: TotpAccount };
  AccountImport: undefined;
};

interface Accounts {
  /** An account has no `secret` when the keychain has lost it. */
  query: UnlockedQuery<(TotpAccount & { secret?: string })[]>;
  /** Reads the rows again, but not the keychain. */
  refetchRows(): void;
  /** Not a route parameter, since it holds secrets. */
  pendingImport?: ParsedAccounts;
  setPendingImport(parsed?: ParsedAccounts): void;
}

export const AccountsContext = createContext<Accounts | null>(null);

export function useAccounts(): Accounts {
  const accounts = useContext(AccountsContext);
  if (!accounts) {
    throw new Error('useAccounts requires an AccountsContext provider.');
  }
  return accounts;
}

/** Accounts with the same identity produce the same codes. */
export function getIdentity({
  secret,
  algorithm,
  digits,
  period,
  counter,
}: Omit<NewAccount, 'secret'> & { secret?: string }): string {
  return [secret, algorithm, digits, period, counter === null].join();
}
