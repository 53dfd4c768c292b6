import { useEffect } from 'react';
import { useIsOnline } from '@/store/connectivity';
import { investmentApi } from '../api';
import { getQuoteSymbol } from '../repository';
import type { Holding } from '../schema';

const MAX_PRICE_AGE_MS = 15 * 60 * 1000;

function listLiveSymbols(holdings: Holding[]): string[] {
  return [
    ...new Set(
      holdings.filter(holding => holding.hasLivePrice).map(getQuoteSymbol),
    ),
  ];
}

export function listStaleSymbols(holdings: Holding[], now: number): string[] {
  return listLiveSymbols(
    holdings.filter(
      ({ priceAt, priceCheckedAt }) =>
        now - Math.max(priceAt ?? 0, priceCheckedAt ?? 0) > MAX_PRICE_AGE_MS,
    ),
  );
}

interface PriceRefresh {
  isRefreshing: boolean;
  error: unknown;
  refreshAll(): void;
}

/** Refreshes stale prices while online. After a failure it tries again in the next quarter of an hour. */
export function usePriceRefresh(
  holdings: Holding[],
  now: number,
): PriceRefresh {
  const isOnline = useIsOnline();
  const [refreshPrices, { isLoading, error }] =
    investmentApi.useRefreshPricesMutation();
  const staleSymbols = listStaleSymbols(holdings, now).join(',');
  const periodIndex = Math.floor(now / MAX_PRICE_AGE_MS);

  useEffect(() => {
    if (isOnline && staleSymbols) {
      refreshPrices(staleSymbols.split(','));
    }
  }, [isOnline, staleSymbols, periodIndex, refreshPrices]);

  return {
    isRefreshing: isLoading,
    error,
    refreshAll: () => refreshPrices(listLiveSymbols(holdings)),
  };
}
