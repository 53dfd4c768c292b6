import { createContext, useContext } from 'react';
import type { ExpenseCategory } from './categories';
import type { Ledger } from './repository';

export interface LoadedLedger extends Ledger {
  categories: ExpenseCategory[];
}

export const LedgerContext = createContext<LoadedLedger | null>(null);

/** ExpenseStack renders its screens only once the ledger has loaded. */
export function useLedger(): LoadedLedger {
  return useContext(LedgerContext)!;
}
