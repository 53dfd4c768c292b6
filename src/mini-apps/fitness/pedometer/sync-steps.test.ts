import { createTestContext } from '../../../../dev/testing/create-test-services';
import { stepDays } from './schema';
import { syncSteps } from './sync-steps';

async function listStepsByDate(database) {
  return Object.fromEntries(
    (await database.select().from(stepDays)).map(day => [day.date, day.steps]),
  );
}

it.each([
  [
    'a reboot',
    'UTC',
    [
      ['2027-02-10T07:00:00Z', 52000],
      ['2027-02-10T12:00:00Z', 56120],
      ['2027-02-10T13:00:00Z', 300],
      ['2027-02-10T18:00:00Z', 2300],
    ],
    { '2027-02-10': 6420 },
  ],
  [
    'a reboot after which the counter is higher',
    'UTC',
    [
      ['2027-02-10T07:00:00Z', 100, 41],
      ['2027-02-10T08:00:00Z', 900, 41],
      ['2027-02-10T19:00:00Z', 6000, 42],
    ],
    { '2027-02-10': 6800 },
  ],
  [
    'midnight',
    'Europe/Madrid',
    [
      ['2027-02-10T20:00:00+01:00', 10000],
      ['2027-02-10T23:59:59+01:00', 14100],
      ['2027-02-11T00:01:00+01:00', 14150],
      ['2027-02-11T08:00:00+01:00', 14900],
    ],
    { '2027-02-10': 4100, '2027-02-11': 800 },
  ],
])('loses no step across %s', async (_name, timeZone, readings, expected) => {
  setTimeZone(timeZone);
  const { database, services } = await createTestContext();
  services.stepCounter.history = null;
  for (const [instant, counter, bootCount] of readings) {
    services.clock.setNow(instant);
    services.stepCounter.reading = { counter, bootCount };
    await syncSteps(database, services);
  }
  expect(await listStepsByDate(database)).toEqual(expected);
});

it('keeps a day that the system has since forgotten', async () => {
  const { database, services } = await createTestContext();
  await syncSteps(database, services);
  services.stepCounter.history = [1, 0, 0, 0, 0, 0, 8000];
  await syncSteps(database, services);
  expect(await listStepsByDate(database)).toMatchObject({
    '2027-03-09': 6120,
    '2027-03-15': 8000,
  });
});
