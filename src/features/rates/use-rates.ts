import { useEffect } from 'react';
import { useNow } from '@/services/use-now';
import { useIsOnline } from '@/store/connectivity';
import type { RateCache } from './conversion';
import { useGetStoredRatesQuery, useRefreshRatesMutation } from './rates-api';

const MAX_AGE_MS = 60 * 60 * 1000;
const CHECK_INTERVAL_MS = 60_000;

interface RatesState {
  rates: RateCache | null;
  /** There are no rates yet, and some may still arrive. */
  isLoading: boolean;
  /** Why the last refresh failed. */
  error: unknown;
  refreshRates(): void;
}

/** Returns the cached rates, and refreshes them while `isNeeded` and they are over an hour old. */
export function useRates(isNeeded = true): RatesState {
  const isOnline = useIsOnline();
  const now = useNow(CHECK_INTERVAL_MS).getTime();
  const { data: rates, isFetching } = useGetStoredRatesQuery();
  const [refreshRates, { error }] = useRefreshRatesMutation();
  const isStale =
    rates === null || (!!rates && Math.abs(now - rates.fetchedAt) > MAX_AGE_MS);
  const shouldRefresh = isNeeded && isOnline && isStale;

  useEffect(() => {
    if (shouldRefresh) {
      refreshRates();
    }
  }, [shouldRefresh, refreshRates]);

  return {
    rates: rates ?? null,
    isLoading: !rates && (isFetching || (shouldRefresh && !error)),
    error,
    refreshRates: () => refreshRates(),
  };
}
