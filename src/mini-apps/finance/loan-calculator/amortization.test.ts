import fc from 'fast-check';
import sumBy from 'lodash-es/sumBy';
import { computeSchedule } from './amortization';

const MORTGAGE = {
  principalMinor: 20_000_000,
  annualRatePercent: '6',
  monthCount: 360,
};

it.each([
  [MORTGAGE, 119_910, 120_014, 23_167_704],
  [
    { principalMinor: 100_000, annualRatePercent: '0', monthCount: 3 },
    33_333,
    33_334,
    0,
  ],
])(
  'lets the last payment clear %j',
  (loan, paymentMinor, lastMinor, totalInterestMinor) => {
    const schedule = computeSchedule(loan);
    expect(schedule).toMatchObject({ paymentMinor, totalInterestMinor });
    expect(schedule.installments.at(-1)).toMatchObject({
      month: loan.monthCount,
      paymentMinor: lastMinor,
      balanceMinor: 0,
    });
  },
);

it('ends early with a monthly extra payment', () => {
  expect(
    computeSchedule(MORTGAGE, {
      monthlyMinor: 10_000,
      lumpSumMinor: 0,
      lumpSumMonth: 1,
    }).installments,
  ).toHaveLength(295);
});

it('repays exactly the principal and the interest', () => {
  const anyLoan = fc.record({
    principalMinor: fc.integer({ min: 1, max: 1e11 }),
    annualRatePercent: fc.nat(10_000).map(rate => String(rate / 100)),
    monthCount: fc.integer({ min: 1, max: 600 }),
  });
  const anyExtra = fc.record({
    monthlyMinor: fc.nat(1e6),
    lumpSumMinor: fc.nat(1e9),
    lumpSumMonth: fc.nat(600),
  });
  fc.assert(
    fc.property(anyLoan, anyExtra, (loan, extra) => {
      const { installments, totalInterestMinor } = computeSchedule(loan, extra);
      return (
        sumBy(installments, 'paymentMinor') ===
        loan.principalMinor + totalInterestMinor
      );
    }),
    { seed: 20270111 },
  );
});
