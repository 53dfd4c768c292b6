import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import {
  getZoneTime,
  isSharedWorkingTime,
  listCities,
  listSlots,
} from './time-zones';

beforeEach(() => setTimeZone('Europe/Berlin'));

it.each([
  ['2027-03-13T12:00:00Z', 'America/New_York', -360],
  ['2027-03-15T12:00:00Z', 'America/New_York', -300],
  ['2027-03-29T12:00:00Z', 'America/New_York', -360],
  ['2027-01-15T12:00:00Z', 'Asia/Kathmandu', 285],
])(
  'at %s, %s is %i minutes from Berlin',
  (instant, timeZone, expectedOffset) => {
    expect(getZoneTime(new Date(instant), timeZone).offsetMinutes).toBe(
      expectedOffset,
    );
  },
);

it('reports the night of the next day across midnight', () => {
  expect(
    getZoneTime(new Date('2027-01-15T16:00:00Z'), 'Asia/Tokyo'),
  ).toMatchObject({ time: '01:00', dayOffset: 1, isDay: false });
});

it.each([
  ['2027-03-27', 96],
  ['2027-03-28', 92],
  ['2027-10-31', 100],
])('%s has %i slots', (date, expectedCount) => {
  expect(listSlots(date)).toHaveLength(expectedCount);
});

it('finds three shared working hours with New York in January', () => {
  expect(
    listSlots('2027-01-15').filter(slot =>
      isSharedWorkingTime(slot, ['America/New_York']),
    ),
  ).toHaveLength(12);
});

it('has zone data for every city', () => {
  expect(listCities().filter(city => !moment.tz.zone(city.timeZone))).toEqual(
    [],
  );
});
