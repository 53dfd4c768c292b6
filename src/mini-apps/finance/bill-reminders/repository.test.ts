import {
  createTestContext,
  createTestServices,
} from '../../../../dev/testing/create-test-services';
import { listReminders, todaySource } from './contributions';
import {
  listBills,
  listMonthTotals,
  payBill,
  reopenBill,
  saveBill,
} from './repository';
import { getDayOfMonth } from './schedule';

function addBill(database, dueDate, overrides = {}) {
  return saveBill(database, {
    id: dueDate,
    name: 'Rent',
    amountMinor: 1000,
    currency: 'USD',
    dueDate,
    anchorDay: getDayOfMonth(dueDate),
    repeat: 'monthly',
    paid: false,
    predecessorId: null,
    ...overrides,
  });
}

async function listUnpaidDates(database) {
  return (await listBills(database, { paid: false })).map(bill => bill.dueDate);
}

it.each([
  [
    '2027-01-31',
    'monthly',
    ['2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31', '2027-06-30'],
  ],
  [
    '2026-12-30',
    'monthly',
    ['2027-01-30', '2027-02-28', '2027-03-30', '2027-04-30'],
  ],
  [
    '2028-02-29',
    'yearly',
    ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29'],
  ],
])('keeps the anchor day of %s, %s', async (dueDate, repeat, expectedDates) => {
  const { database } = await createTestContext();
  await addBill(database, dueDate, { repeat });
  let id = dueDate;
  for (const expectedDate of expectedDates) {
    await payBill(database, id, expectedDate);
    expect(await listUnpaidDates(database)).toEqual([expectedDate]);
    id = expectedDate;
  }
});

it('creates one successor when a late bill is paid twice', async () => {
  const { database } = await createTestContext();
  await addBill(database, '2027-01-15');
  await Promise.all(
    ['a', 'b'].map(successorId => payBill(database, '2027-01-15', successorId)),
  );
  expect(await listUnpaidDates(database)).toEqual(['2027-02-15']);
});

it('removes the successor when a payment is taken back', async () => {
  const { database } = await createTestContext();
  await addBill(database, '2027-01-15');
  await payBill(database, '2027-01-15', 'a');
  await reopenBill(database, '2027-01-15');
  expect(await listUnpaidDates(database)).toEqual(['2027-01-15']);
});

it('totals each currency by itself', async () => {
  const { database } = await createTestContext();
  await addBill(database, '2027-03-01', { paid: true });
  await addBill(database, '2027-03-31');
  await addBill(database, '2027-03-02', { currency: 'JPY' });
  expect(await listMonthTotals(database, '2027-03')).toMatchObject([
    { currency: 'USD', totalMinor: 2000, unpaidMinor: 1000 },
    { currency: 'JPY', totalMinor: 1000 },
  ]);
});

it('pays a one-time bill from Today', async () => {
  const context = await createTestContext();
  await addBill(context.database, context.today, { repeat: 'none' });
  const [entry] = await todaySource.listEntries(context);
  await todaySource.actions.runAction(context, entry);
  expect(await listUnpaidDates(context.database)).toEqual([]);
});

it.each([
  [
    'Europe/London',
    '2027-10-20T12:00:00+01:00',
    ['2027-10-30', '2027-10-31'],
    ['2027-10-30T08:00:00Z', '2027-10-31T09:00:00Z'],
  ],
  [
    'Asia/Kolkata',
    '2027-02-10T09:30:00+05:30',
    ['2027-02-09', '2027-02-10', '2027-02-11'],
    ['2027-02-11T03:30:00Z'],
  ],
])(
  'reminds at each future 09:00 in %s',
  async (timeZone, now, dueDates, expected) => {
    setTimeZone(timeZone);
    const services = createTestServices();
    services.clock.setNow(now);
    const context = await createTestContext(services);
    await Promise.all(
      dueDates.map(dueDate => addBill(context.database, dueDate)),
    );
    expect(
      (await listReminders(context, 50)).map(reminder => reminder.triggerAt),
    ).toEqual(expected.map(instant => new Date(instant)));
  },
);
