import { AppError } from '@/lib/errors';
import type { Prices } from '@/services/billing';
import { baseApi } from '@/store/base-api';

export const { useGetPricesQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getPrices: build.query<Prices, void>({
      query:
        () =>
        ({ services }) =>
          services.billing.getPrices().catch(() => {
            throw new AppError('store_unavailable');
          }),
    }),
  }),
});
