import { toCalendarDate } from './dates';
import { computeCompletionPercent, computeStreak } from './streak';
import { listWeekDates } from './weekdays';

const MON_WED_FRI = [1, 3, 5];

it.each([
  [
    'an unchecked today',
    'America/Los_Angeles',
    '2027-02-10T23:59:00-08:00',
    '02-08 02-09',
    undefined,
    2,
    2,
  ],
  [
    'target weekdays',
    'UTC',
    '2027-02-09T12:00:00Z',
    '02-01 02-03 02-05 02-08',
    MON_WED_FRI,
    4,
    4,
  ],
  [
    'check-ins on other days',
    'UTC',
    '2027-02-06T20:00:00Z',
    '01-29 02-01 02-04 02-05 02-06',
    MON_WED_FRI,
    1,
    2,
  ],
  [
    'the start of DST',
    'Europe/Berlin',
    '2027-03-29T00:30:00+02:00',
    '03-26 03-27 03-28',
    undefined,
    3,
    3,
  ],
  [
    'the end of DST',
    'America/New_York',
    '2027-11-07T23:30:00-05:00',
    '11-05 11-06 11-07',
    undefined,
    3,
    3,
  ],
  [
    'a missed yesterday',
    'UTC',
    '2027-02-10T00:00:00Z',
    '02-07 02-08',
    undefined,
    0,
    2,
  ],
  [
    'repeated and future dates',
    'UTC',
    '2027-02-10T12:00:00Z',
    '02-11 02-10 02-10',
    undefined,
    1,
    1,
  ],
])(
  'computes the streak with %s',
  (_name, timeZone, now, dates, targetDays, current, best) => {
    setTimeZone(timeZone);
    const checkins = dates.split(' ').map(date => `2027-${date}`);
    expect(
      computeStreak(checkins, toCalendarDate(new Date(now)), targetDays),
    ).toEqual({ current, best });
  },
);

it('keeps the local date of each check-in after travel', () => {
  setTimeZone('Europe/London');
  const checkins = [
    '2027-02-08T21:00:00Z',
    '2027-02-09T21:00:00Z',
    '2027-02-10T06:00:00Z',
  ].map(instant => toCalendarDate(new Date(instant)));
  setTimeZone('America/Los_Angeles');
  expect(
    computeStreak(
      checkins,
      toCalendarDate(new Date('2027-02-11T10:00:00-08:00')),
    ).current,
  ).toBe(3);
});

it('leaves an unchecked today out of the completion rate', () => {
  expect(
    computeCompletionPercent(
      ['2027-02-01', '2027-02-02'],
      '2027-02-01',
      '2027-02-05',
      MON_WED_FRI,
    ),
  ).toBe(50);
});

it('has no completion rate before a target day has passed', () => {
  expect(computeCompletionPercent([], '2027-02-01', '2027-02-01')).toBeNull();
});

it.each([
  ['en-US', '2027-02-07'],
  ['de-DE', '2027-02-08'],
])('starts the week in %s on %s', (locale, firstDate) => {
  expect(listWeekDates('2027-02-10', locale)[0]).toBe(firstDate);
});
