import type { Language } from '@/i18n/instance';
import type { CalendarDate } from '@/lib/dates';
import type { Preference } from '@/store/preferences';
import cities from '../../../../assets/cities/cities.json';

export const KINDS = ['flights', 'hotels'] as const;
export const MAX_RECENT_SEARCH_COUNT = 5;

export interface TripSearch {
  kind: (typeof KINDS)[number];
  /** Flights only: comma-separated IATA codes. */
  origin: string;
  destination: string;
  /** Hotels only. */
  location: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  isOneWay: boolean;
  adults: number;
}

export const RECENT_SEARCHES: Preference<TripSearch[]> = {
  key: 'travel-deals.recent',
  defaultValue: [],
};

export function listCityOptions(
  language: Language,
): { value: string; label: string; subtitle: string; keywords: string }[] {
  return cities.map(({ name, airports }) => ({
    value: airports,
    label: name[language],
    subtitle: airports.replace(/,/g, ', '),
    keywords: `${name.en} ${name.de}`,
  }));
}

export function hasEndDate({ kind, isOneWay }: TripSearch): boolean {
  return kind === 'hotels' || !isOneWay;
}

export function describeRoute(search: TripSearch, language: Language): string {
  return search.kind === 'hotels'
    ? search.location.trim()
    : [search.origin, search.destination]
        .map(
          airports =>
            cities.find(city => city.airports === airports)?.name[language] ??
            airports,
        )
        .join(' → ');
}

/** Returns the translation key of each invalid part. */
export function validateSearch(
  search: TripSearch,
  today: CalendarDate,
): {
  route?: 'citiesRequired' | 'sameCity' | 'locationRequired';
  dates?: 'startInPast' | 'endBeforeStart';
} {
  const { kind, origin, destination, location, startDate, endDate } = search;
  const errors: ReturnType<typeof validateSearch> = {};
  if (kind === 'hotels') {
    errors.route = location.trim() ? undefined : 'locationRequired';
  } else if (!origin || !destination) {
    errors.route = 'citiesRequired';
  } else if (origin === destination) {
    errors.route = 'sameCity';
  }
  if (startDate < today) {
    errors.dates = 'startInPast';
  } else if (
    hasEndDate(search) &&
    (kind === 'hotels' ? endDate <= startDate : endDate < startDate)
  ) {
    errors.dates = 'endBeforeStart';
  }
  return errors;
}
