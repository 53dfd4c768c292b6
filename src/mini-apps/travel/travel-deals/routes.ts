import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TripSearch } from './search';

export type DealRoutes = {
  TripSearch: undefined;
  Offers: { search: TripSearch };
  Browser: { url: string };
};

export type DealScreenProps<Name extends keyof DealRoutes> =
  NativeStackScreenProps<DealRoutes, Name>;
