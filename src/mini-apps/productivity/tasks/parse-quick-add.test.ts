import { parseQuickAdd } from './parse-quick-add';

const parseOnWednesday = (text, locale, readsDate?) =>
  parseQuickAdd(text, new Date(2027, 1, 10, 12), locale, readsDate);

it.each([
  ['en-US', 'pay rent friday 9am', 'pay rent', '2027-02-12T09:00'],
  ['en-US', 'call mom tomorrow', 'call mom', '2027-02-11'],
  ['en-US', 'send report by monday', 'send report', '2027-02-15'],
  ['en-US', 'standup at 9am', 'standup', '2027-02-11T09:00'],
  ['en-US', 'call Tom at 5', 'call Tom', '2027-02-10T17:00'],
  ['en-US', 'tomorrow 3pm dentist', 'dentist', '2027-02-11T15:00'],
  ['en-US', 'renew in 2 weeks', 'renew', '2027-02-24'],
  ['en-US', 'taxes 3/4/2027', 'taxes', '2027-03-04'],
  ['en-GB', 'taxes 3/4/2027', 'taxes', '2027-04-03'],
  ['en-GB', 'call mum tomorrow', 'call mum', '2027-02-11'],
  ['de-DE', 'Miete zahlen Freitag 9 Uhr', 'Miete zahlen', '2027-02-12T09:00'],
  ['de-DE', 'Zahnarzt morgen um 14:30', 'Zahnarzt', '2027-02-11T14:30'],
  ['de-DE', 'Bericht bis Montag', 'Bericht', '2027-02-15'],
  ['de-DE', 'Steuer am 3.4.2027', 'Steuer', '2027-04-03'],
])('reads the due date in %s of %j', (locale, text, title, dueAt) => {
  expect(parseOnWednesday(text, locale)).toEqual({ title, dueAt });
});

it.each([
  ['en-US', 'buy sun cream'],
  ['en-US', 'buy 2 apples'],
  ['en-US', 'call May'],
  ['en-US', 'read for 20 minutes'],
  ['en-US', 'read pages 10-12'],
  ['en-US', 'buy 1/2 kg butter'],
  ['en-US', 'fix bug #12'],
  ['en-US', 'tomorrow'],
  ['de-DE', 'so viel wie möglich lesen'],
])('keeps all of %s %j as the title', (locale, title) => {
  expect(parseOnWednesday(title, locale)).toEqual({ title });
});

it('reads a project and a priority', () => {
  expect(parseOnWednesday('#Büro file taxes !1', 'en-US')).toEqual({
    title: 'file taxes',
    project: 'Büro',
    priority: 1,
  });
});

it('keeps the date as text on request', () => {
  expect(parseOnWednesday('watch Black Friday', 'en-US', false)).toEqual({
    title: 'watch Black Friday',
  });
});
