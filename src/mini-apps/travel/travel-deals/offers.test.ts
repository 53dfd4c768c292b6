import { selectOffers } from './offers';
import { validateSearch } from './search';

const FLIGHTS = [
  {
    price: '1000',
    stopCount: 0,
    durationMinutes: 100,
    departsAt: '2027-04-01 12:00',
  },
  {
    price: '99',
    stopCount: 1,
    durationMinutes: 300,
    departsAt: '2027-04-01 06:00',
  },
];

it.each([
  ['cheapest', [], ['99', '1000']],
  ['fastest', [], ['1000', '99']],
  ['cheapest', ['nonstop'], ['1000']],
  ['cheapest', ['morning'], ['99']],
  ['cheapest', ['morning', 'afternoon'], ['99', '1000']],
])('sorts by %s with filters %j', (order, filters, expectedPrices) => {
  expect(
    selectOffers(FLIGHTS, order, filters).map(offer => offer.price),
  ).toEqual(expectedPrices);
});

it.each([
  [{}, {}],
  [{ destination: 'BER' }, { route: 'sameCity' }],
  [{ startDate: '2027-03-14' }, { dates: 'startInPast' }],
  [{ kind: 'hotels' }, { dates: 'endBeforeStart' }],
  [{ endDate: '2027-03-01', isOneWay: true }, {}],
])('validates %j', (overrides, expectedErrors) => {
  const search = {
    kind: 'flights',
    origin: 'BER',
    destination: 'LIS',
    location: 'Lisbon',
    startDate: '2027-04-01',
    endDate: '2027-04-01',
    isOneWay: false,
    ...overrides,
  };
  expect(validateSearch(search, '2027-03-15')).toEqual(expectedErrors);
});
