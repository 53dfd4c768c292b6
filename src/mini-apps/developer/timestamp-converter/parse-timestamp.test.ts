import { parseTimestamp } from './parse-timestamp';

it.each([
  '1800000000',
  '1800000000000',
  '1800000000000000',
  '1800000000000000999',
  '2027-01-15T09:00:00+01:00',
  'Fri, 15 Jan 2027 08:00:00 GMT',
])('reads %s', text => {
  expect(parseTimestamp(text, 'auto').instant.toISOString()).toBe(
    '2027-01-15T08:00:00.000Z',
  );
});

it('reads a small number in the chosen unit', () => {
  expect(parseTimestamp('1500', 'milliseconds').instant.getTime()).toBe(1500);
});

it("reads a date without an offset in the device's zone", () => {
  setTimeZone('Europe/Berlin');
  expect(parseTimestamp('2027-07-01 12:00', 'auto').instant.toISOString()).toBe(
    '2027-07-01T10:00:00.000Z',
  );
});

it.each(['01/02/2027', '2027-02-30'])('refuses %s', text => {
  expect(parseTimestamp(text, 'auto')).toBeNull();
});
