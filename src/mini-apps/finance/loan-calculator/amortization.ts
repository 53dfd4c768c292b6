/** A fixed-rate annuity loan in exact integer arithmetic. Interest is a twelfth of the yearly rate each month. */
import Big from 'big.js';
import sumBy from 'lodash-es/sumBy';

export const MAX_MONTH_COUNT = 600;
export const MAX_RATE_DECIMALS = 4;

export interface Loan {
  principalMinor: number;
  /** Decimal text with at most MAX_RATE_DECIMALS decimals. */
  annualRatePercent: string;
  monthCount: number;
}

export interface ExtraPayments {
  monthlyMinor: number;
  lumpSumMinor: number;
  /** The first month is 1. */
  lumpSumMonth: number;
}

export interface Installment {
  month: number;
  /** Includes extra payments. */
  paymentMinor: number;
  interestMinor: number;
  balanceMinor: number;
}

export interface Schedule {
  /** The regular payment, without extra payments. */
  paymentMinor: number;
  totalInterestMinor: number;
  installments: Installment[];
}

const RATE_SCALE = 10 ** MAX_RATE_DECIMALS;
const RATE_DENOMINATOR = BigInt(12 * 100 * RATE_SCALE);

function divideHalfUp(numerator: bigint, denominator: bigint): number {
  return Number(
    (numerator + numerator + denominator) / (denominator + denominator),
  );
}

function computePayment(
  { principalMinor, monthCount }: Loan,
  rateNumerator: bigint,
): number {
  if (!rateNumerator) {
    return divideHalfUp(BigInt(principalMinor), BigInt(monthCount));
  }
  // (1 + rate) to the power of monthCount, as a fraction.
  let growthNumerator = BigInt(1);
  let growthDenominator = BigInt(1);
  for (let month = 0; month < monthCount; month++) {
    growthNumerator *= RATE_DENOMINATOR + rateNumerator;
    growthDenominator *= RATE_DENOMINATOR;
  }
  return divideHalfUp(
    BigInt(principalMinor) * rateNumerator * growthNumerator,
    RATE_DENOMINATOR * (growthNumerator - growthDenominator),
  );
}

/** The payment and each month's interest are rounded half up, and the last payment clears the balance. */
export function computeSchedule(loan: Loan, extra?: ExtraPayments): Schedule {
  const rateNumerator = BigInt(
    Big(loan.annualRatePercent).times(RATE_SCALE).toFixed(),
  );
  const regularMinor = computePayment(loan, rateNumerator);
  const installments: Installment[] = [];
  let balanceMinor = loan.principalMinor;
  for (let month = 1; balanceMinor > 0; month++) {
    const interestMinor = divideHalfUp(
      BigInt(balanceMinor) * rateNumerator,
      RATE_DENOMINATOR,
    );
    const owedMinor = balanceMinor + interestMinor;
    const extraMinor = extra
      ? extra.monthlyMinor +
        (month === extra.lumpSumMonth ? extra.lumpSumMinor : 0)
      : 0;
    const paymentMinor =
      month === loan.monthCount
        ? owedMinor
        : Math.min(owedMinor, regularMinor + extraMinor);
    balanceMinor = owedMinor - paymentMinor;
    installments.push({ month, paymentMinor, interestMinor, balanceMinor });
  }
  return {
    paymentMinor: regularMinor,
    totalInterestMinor: sumBy(installments, 'interestMinor'),
    installments,
  };
}
