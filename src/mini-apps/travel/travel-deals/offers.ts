import sortBy from 'lodash-es/sortBy';
import type { Schemas } from '@/api/types';

export type Flight = Schemas['FlightOffer'];
export type Hotel = Schemas['HotelOffer'];
export type Offer = Flight | Hotel;

export const SORT_ORDERS = {
  flights: ['cheapest', 'fastest', 'earliest'],
  hotels: ['cheapest', 'bestRated'],
} as const;
export const FILTERS = {
  flights: ['nonstop', 'morning', 'afternoon'],
  hotels: ['highlyRated', 'fourStars'],
} as const;
export type SortOrder = (typeof SORT_ORDERS)[keyof typeof SORT_ORDERS][number];
export type Filter = (typeof FILTERS)[keyof typeof FILTERS][number];

export function isFlight(offer: Offer): offer is Flight {
  return 'stopCount' in offer;
}

function getSortKey(offer: Offer, order: SortOrder): number | string {
  if (order === 'cheapest') {
    return Number(offer.price);
  }
  if (!isFlight(offer)) {
    return -(offer.rating ?? 0);
  }
  return order === 'fastest' ? offer.durationMinutes : offer.departsAt;
}

function matchesFilters(offer: Offer, filters: Filter[]): boolean {
  if (!isFlight(offer)) {
    return (
      (!filters.includes('highlyRated') || (offer.rating ?? 0) >= 4.5) &&
      (!filters.includes('fourStars') || (offer.starCount ?? 0) >= 4)
    );
  }
  const isMorning = offer.departsAt.slice(11) < '12:00';
  const isAnyTime =
    filters.includes('morning') === filters.includes('afternoon');
  return (
    (!filters.includes('nonstop') || offer.stopCount === 0) &&
    (isAnyTime || isMorning === filters.includes('morning'))
  );
}

export function selectOffers(
  offers: Offer[],
  order: SortOrder,
  filters: Filter[],
): Offer[] {
  return sortBy(
    offers.filter(offer => matchesFilters(offer, filters)),
    offer => getSortKey(offer, order),
    offer => Number(offer.price),
  );
}
