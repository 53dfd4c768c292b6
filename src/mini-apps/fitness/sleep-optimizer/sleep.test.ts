import {
  buildNight,
  computeSleepStats,
  countMinutes,
  suggestBedtime,
} from './sleep';

it.each([
  [
    'Asia/Tokyo',
    '2027-01-01',
    '23:15',
    '06:45',
    '2026-12-31T14:15:00Z',
    '2026-12-31T21:45:00Z',
    450,
  ],
  [
    'America/New_York',
    '2027-03-14',
    '23:00',
    '07:00',
    '2027-03-14T04:00:00Z',
    '2027-03-14T11:00:00Z',
    420,
  ],
  [
    'Europe/Berlin',
    '2027-10-31',
    '22:30',
    '06:30',
    '2027-10-30T20:30:00Z',
    '2027-10-31T05:30:00Z',
    540,
  ],
])(
  'measures a night in %s that ends on %s',
  (timeZone, date, bedTime, wakeTime, bedAt, wakeAt, minutes) => {
    setTimeZone(timeZone);
    const night = buildNight(date, bedTime, wakeTime);
    expect([night, countMinutes(night)]).toEqual([
      { date, bedAt: Date.parse(bedAt), wakeAt: Date.parse(wakeAt) },
      minutes,
    ]);
  },
);

it('compares bedtimes across midnight', () => {
  const nights = [
    buildNight('2027-03-01', '23:30', '07:00'),
    buildNight('2027-03-02', '00:30', '07:00'),
  ];
  expect(computeSleepStats(nights, 480)).toMatchObject({
    averageMinutes: 420,
    bedtimeSpreadMinutes: 30,
    debtMinutes: 120,
  });
});

it('suggests a bedtime from the median waking time, ignoring naps', () => {
  const nights = [
    ['01', '23:00', '06:30'],
    ['02', '23:00', '07:00'],
    ['03', '01:00', '10:00'],
    ['03', '14:00', '15:00'],
  ];
  expect(
    suggestBedtime(
      nights.map(([day, ...times]) => buildNight(`2027-03-${day}`, ...times)),
      480,
    ),
  ).toBe('22:45');
});
