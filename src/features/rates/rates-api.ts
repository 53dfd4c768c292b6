import type { Schemas } from '@/api/types';
import type { CalendarDate } from '@/lib/dates';
import { AppError } from '@/lib/errors';
import { readJsonItem } from '@/services/storage';
import { baseApi } from '@/store/base-api';
import type { Dependencies } from '@/store/dependencies';
import type { RateCache } from './conversion';

export const RATES_STORAGE_KEY = 'rates';
const BASE_CURRENCY = 'USD';
const TAGS = ['Rates'] as const;

export interface StoredRates extends RateCache {
  fetchedAt: number;
}

function readStoredRates({
  services,
}: Dependencies): Promise<StoredRates | undefined> {
  return readJsonItem(services.keyValueStore, RATES_STORAGE_KEY);
}

async function fetchRates(
  { http }: Dependencies,
  date?: CalendarDate,
): Promise<RateCache> {
  const { data } = await http.get<Schemas['RateTable']>('/rates', {
    params: { base: BASE_CURRENCY, date },
  });
  // A captive portal answers 200 with its own page.
  if (!data?.rates) {
    throw new AppError('unreachable');
  }
  return data;
}

/** Needs the network unless the cache holds that very date. */
export async function getRatesOnDate(
  dependencies: Dependencies,
  date: CalendarDate,
): Promise<RateCache> {
  const stored = await readStoredRates(dependencies);
  return stored?.date === date ? stored : fetchRates(dependencies, date);
}

export const { useGetStoredRatesQuery, useRefreshRatesMutation } = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      getStoredRates: build.query<StoredRates | null, void>({
        query: () => readStoredRates,
        providesTags: TAGS,
      }),
      refreshRates: build.mutation<null, void>({
        query: () => async dependencies => {
          const { clock, keyValueStore } = dependencies.services;
          const rates: StoredRates = {
            ...(await fetchRates(dependencies)),
            fetchedAt: clock.getNow().getTime(),
          };
          await keyValueStore.setItem(RATES_STORAGE_KEY, JSON.stringify(rates));
        },
        invalidatesTags: TAGS,
      }),
    }),
  });
