import { toCalendarDate } from '@/lib/dates';
import { getNextReminder, listOccurrences } from './occurrences';

it.each([
  [
    'across the start of DST',
    'America/New_York',
    '2027-03-16',
    'none',
    3,
    '2027-03-01T12:00:00-05:00',
    '2027-03-13T14:00:00Z',
  ],
  [
    'for a leap day in a common year',
    'Europe/Paris',
    '2000-02-29',
    'yearly',
    1,
    '2027-01-15T12:00:00+01:00',
    '2027-02-27T08:00:00Z',
  ],
  [
    'for a leap day in a leap year',
    'UTC',
    '2000-02-29',
    'yearly',
    0,
    '2027-03-01T12:00:00Z',
    '2028-02-29T09:00:00Z',
  ],
  [
    'in the year before the event',
    'UTC',
    '1990-01-02',
    'yearly',
    7,
    '2027-12-01T12:00:00Z',
    '2027-12-26T09:00:00Z',
  ],
  [
    'later today',
    'UTC',
    '1990-05-04',
    'yearly',
    1,
    '2027-05-03T08:59:00Z',
    '2027-05-03T09:00:00Z',
  ],
  [
    "next year once this year's has passed",
    'UTC',
    '1990-05-04',
    'yearly',
    1,
    '2027-05-03T09:01:00Z',
    '2028-05-03T09:00:00Z',
  ],
  [
    'nowhere once it has passed',
    'UTC',
    '2027-05-04',
    'none',
    3,
    '2027-05-03T08:00:00Z',
    undefined,
  ],
])(
  'sets the reminder %s',
  (_name, timeZone, date, repeat, remindDaysBefore, now, expected) => {
    setTimeZone(timeZone);
    const reminderAt = getNextReminder(
      { date, repeat, remindDaysBefore },
      toCalendarDate(new Date(now)),
      new Date(now),
    );
    expect(reminderAt).toEqual(expected && new Date(expected));
  },
);

it('lists the nearest events first and past ones last', () => {
  const events = [
    { date: '2027-03-14', repeat: 'none' },
    { date: '1990-03-14', repeat: 'yearly' },
    { date: '1990-03-15', repeat: 'yearly' },
  ];
  expect(listOccurrences(events, '2027-03-15')).toMatchObject([
    { daysLeft: 0, yearCount: 37 },
    { daysLeft: 365, yearCount: 38 },
    { daysLeft: -1 },
  ]);
});
