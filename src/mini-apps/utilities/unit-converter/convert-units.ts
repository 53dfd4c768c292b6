import Big from 'big.js';
import { type Quantity, UNITS } from './units';

const SIGNIFICANT_DIGITS = 10;
// Big's division keeps DP decimal places; the default of 20 is too few for electronvolts.
const Decimal = Big();
Decimal.DP = 60;

/** `factor` is exact decimal text, or a fraction of two. */
function parseFactor(factor: string): [Big, Big] {
  const [numerator, denominator = '1'] = factor.split('/');
  return [Decimal(numerator), Decimal(denominator)];
}

/** Returns `value`, given in the unit at `unitIndex`, in each unit of `quantity`, as decimal text. */
export function convertToAllUnits(
  value: string,
  quantity: Quantity,
  unitIndex: number,
): string[] {
  const source = UNITS[quantity][unitIndex];
  const [sourceNumerator, sourceDenominator] = parseFactor(source.factor);
  const shiftedValue = Decimal(value).plus(source.offset ?? 0);
  return UNITS[quantity].map(({ factor, offset = 0 }) => {
    const [numerator, denominator] = parseFactor(factor);
    const result = shiftedValue
      .times(sourceNumerator)
      .times(denominator)
      .div(sourceDenominator.times(numerator))
      .minus(offset);
    // Whole digits are never rounded away, so that a terabyte shows all its bytes.
    const rounded = result.prec(
      Math.max(SIGNIFICANT_DIGITS, result.e < 18 ? result.e + 1 : 0),
    );
    return rounded.e < -9 || rounded.e >= 18
      ? rounded.toExponential()
      : rounded.toFixed();
  });
}
