import { computeUkTax, computeUsTax } from './compute-tax';

it('taxes each part of a US income at its own rate', () => {
  const { brackets, takeHomeMinor } = computeUsTax(
    [100_000_00],
    '2025',
    'single',
  );
  expect(brackets.map(bracket => bracket.taxMinor)).toEqual([
    1192_50, 4386_00, 7870_50,
  ]);
  expect(takeHomeMinor).toBe(78_901_00);
});

it('charges no income tax below the standard deduction', () => {
  expect(computeUsTax([16_000_00], '2026', 'single').incomeTaxMinor).toBe(0);
});

it('caps Social Security per earner and adds Medicare above the threshold', () => {
  const { contributions } = computeUsTax(
    [200_000_00, 100_000_00],
    '2026',
    'married_filing_jointly',
  );
  expect(contributions.map(({ amountMinor }) => amountMinor)).toEqual([
    11_439_00 + 6200_00,
    4350_00 + 450_00,
  ]);
});

it.each([
  [50_270_00, 7540_00, 3016_00],
  [110_000_00, 33_432_00, 4210_60],
  [150_000_00, 53_703_00, 5010_60],
])(
  'computes UK tax and National Insurance on %d pence',
  (grossMinor, incomeTaxMinor, amountMinor) => {
    expect(computeUkTax(grossMinor, '2026-27')).toMatchObject({
      incomeTaxMinor,
      contributions: [{ amountMinor }],
    });
  },
);
