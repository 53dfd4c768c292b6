import { getCurrentFormatters } from '@/i18n/translations';
import { translate } from './locales';
import { hasEndDate, type TripSearch } from './search';

export function describeTrip(search: TripSearch): string {
  const dates = hasEndDate(search)
    ? [search.startDate, search.endDate]
    : [search.startDate];
  return `${dates
    .map(date => getCurrentFormatters().formatDate(date, 'short'))
    .join(' – ')} · ${translate('adultCount', { count: search.adults })}`;
}
