import { AppError } from '@/lib/errors';
import { baseApi } from '@/store/base-api';
import type { Offer } from './offers';
import { hasEndDate, type TripSearch } from './search';

export const { useListOffersQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listOffers: build.query<Offer[], { search: TripSearch; currency: string }>({
      query:
        ({ search, currency }) =>
        async ({ http }) => {
          const {
            kind,
            origin,
            destination,
            location,
            startDate,
            endDate,
            adults,
          } = search;
          const route =
            kind === 'flights'
              ? { origin, destination }
              : { destination: location.trim() };
          const { data } = await http.get<Offer[]>(`/travel/${kind}`, {
            params: {
              ...route,
              startDate,
              endDate: hasEndDate(search) ? endDate : undefined,
              adults,
              currency,
            },
          });
          // A captive portal answers 200 with its own page.
          if (!Array.isArray(data)) {
            throw new AppError('unreachable');
          }
          return data;
        },
    }),
  }),
});
