import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import type { LocalizedText } from '@/i18n/instance';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
  toLocalInstant,
} from '@/lib/dates';
import majorCities from '../../../../assets/cities/cities.json';

export const SLOT_MS = 15 * 60_000;
const DAY_HOURS = { start: 6, end: 18 };
const WORKING_HOURS = { start: 9, end: 18 };

export interface City {
  name: LocalizedText;
  timeZone: string;
}

export interface ZoneTime {
  /** `HH:mm`. */
  time: string;
  /** Calendar days and minutes ahead of the device. */
  dayOffset: number;
  offsetMinutes: number;
  isDay: boolean;
}

/** The major cities, and the city that names each other zone. English names are unique. */
export function listCities(): City[] {
  const timeZones = [
    'UTC',
    ...moment.tz
      .countries()
      .flatMap(country => moment.tz.zonesForCountry(country)),
  ];
  const zoneCities = timeZones.map(timeZone => {
    const name = timeZone.split('/').at(-1)!.replace(/_/g, ' ');
    return { name: { en: name, de: name }, timeZone };
  });
  return [
    ...new Map(
      [...zoneCities, ...majorCities].map(({ name, timeZone }) => [
        name.en,
        { name, timeZone },
      ]),
    ).values(),
  ];
}

export function getZoneTime(instant: Date, timeZone: string): ZoneTime {
  const zoned = moment.tz(instant, timeZone);
  return {
    time: zoned.format('HH:mm'),
    dayOffset: countDaysBetween(
      toCalendarDate(instant),
      zoned.format('YYYY-MM-DD'),
    ),
    offsetMinutes: zoned.utcOffset() + instant.getTimezoneOffset(),
    isDay: zoned.hour() >= DAY_HOURS.start && zoned.hour() < DAY_HOURS.end,
  };
}

/** Each quarter hour of `date` on the device: 92 or 100 of them when its clock changes by an hour. */
export function listSlots(date: CalendarDate): Date[] {
  const startMs = toLocalInstant(date, '00:00').getTime();
  const endMs = toLocalInstant(addDays(date, 1), '00:00').getTime();
  return Array.from(
    { length: (endMs - startMs) / SLOT_MS },
    (_, index) => new Date(startMs + index * SLOT_MS),
  );
}

/** True when `instant` is in working hours on the device and in each of `timeZones`. */
export function isSharedWorkingTime(
  instant: Date,
  timeZones: string[],
): boolean {
  return [
    instant.getHours(),
    ...timeZones.map(timeZone => moment.tz(instant, timeZone).hour()),
  ].every(hour => hour >= WORKING_HOURS.start && hour < WORKING_HOURS.end);
}
