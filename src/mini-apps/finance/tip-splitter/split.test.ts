import { computeSplit } from './split';

const REQUEST = {
  billMinor: 2010,
  currency: 'USD',
  tipPercent: 15,
  roundsUp: false,
  weights: [2, 1],
};

it('rounds the tip half up', () => {
  expect(computeSplit(REQUEST)).toEqual({
    tipMinor: 302,
    totalMinor: 2312,
    shares: [1541, 771],
  });
});

it('adds the rounding of the total to the tip', () => {
  expect(computeSplit({ ...REQUEST, roundsUp: true })).toMatchObject({
    tipMinor: 390,
    totalMinor: 2400,
  });
});
