import chunk from 'lodash-es/chunk';
import type { Schemas } from '@/api/types';
import { baseApi } from '@/store/base-api';
import * as repository from './repository';
import type { Holding, PortfolioSnapshot } from './schema';

const MAX_SYMBOLS_PER_REQUEST = 120;

export const investmentApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Holding', 'PortfolioSnapshot'] })
  .injectEndpoints({
    endpoints: build => ({
      listHoldings: build.query<Holding[], void>({
        query:
          () =>
          ({ database }) =>
            repository.listHoldings(database),
        providesTags: ['Holding'],
      }),
      saveHolding: build.mutation<null, Holding>({
        query:
          holding =>
          ({ database }) =>
            repository.saveHolding(database, holding),
        invalidatesTags: ['Holding'],
      }),
      deleteHolding: build.mutation<null, Holding>({
        query:
          ({ id }) =>
          ({ database }) =>
            repository.deleteHolding(database, id),
        invalidatesTags: ['Holding'],
      }),
      refreshPrices: build.mutation<null, string[]>({
        query:
          allSymbols =>
          async ({ database, http, services }) => {
            for (const symbols of chunk(allSymbols, MAX_SYMBOLS_PER_REQUEST)) {
              const { data } = await http.get<Schemas['Price'][]>('/prices', {
                params: { symbols: symbols.join(',') },
              });
              await repository.storePrices(
                database,
                symbols,
                data,
                services.clock.getNow().getTime(),
              );
            }
          },
        invalidatesTags: ['Holding'],
      }),
      listPortfolioSnapshots: build.query<PortfolioSnapshot[], void>({
        query:
          () =>
          ({ database }) =>
            repository.listSnapshots(database),
        providesTags: ['PortfolioSnapshot'],
      }),
      savePortfolioSnapshot: build.mutation<null, PortfolioSnapshot>({
        query:
          snapshot =>
          ({ database }) =>
            repository.saveSnapshot(database, snapshot),
        invalidatesTags: ['PortfolioSnapshot'],
      }),
    }),
  });
