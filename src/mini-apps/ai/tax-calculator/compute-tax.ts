/** Annual tax on wages. Table amounts are whole dollars or pounds; results are minor units. */
import Big from 'big.js';
import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import taxTables from './tax-tables.json';

const US_YEARS = taxTables.us_federal.tax_years;
const UK_YEARS = taxTables.uk_england.tax_years;

export type UsYear = keyof typeof US_YEARS;
export type UkYear = keyof typeof UK_YEARS;
export type FilingStatus = keyof (typeof US_YEARS)[UsYear]['filing_statuses'];

export const US_TAX_YEARS = Object.keys(US_YEARS) as UsYear[];
export const UK_TAX_YEARS = Object.keys(UK_YEARS) as UkYear[];

export interface BracketTax {
  percent: number;
  incomeMinor: number;
  taxMinor: number;
}

export interface TaxResult {
  currency: string;
  grossMinor: number;
  deductionMinor: number;
  brackets: BracketTax[];
  incomeTaxMinor: number;
  contributions: {
    name: 'socialSecurity' | 'medicare' | 'nationalInsurance';
    amountMinor: number;
  }[];
  takeHomeMinor: number;
}

/** Returns `rate` of the part of `amountMinor` between the two bounds. */
function taxBand(
  amountMinor: number,
  rate: string,
  lowerBound: number,
  upperBound: number | null = null,
): BracketTax {
  const incomeMinor = Math.max(
    0,
    Math.min(amountMinor, (upperBound ?? Infinity) * 100) - lowerBound * 100,
  );
  return {
    percent: Big(rate).times(100).toNumber(),
    incomeMinor,
    taxMinor: Big(incomeMinor).times(rate).round().toNumber(),
  };
}

function buildResult(
  currency: string,
  grossMinor: number,
  allowanceMinor: number,
  bands: { upper_bound: number | null; rate: string }[],
  contributions: TaxResult['contributions'],
): TaxResult {
  const deductionMinor = Math.min(grossMinor, allowanceMinor);
  const brackets = bands
    .map((band, index) =>
      taxBand(
        grossMinor - deductionMinor,
        band.rate,
        bands[index - 1]?.upper_bound ?? 0,
        band.upper_bound,
      ),
    )
    .filter(bracket => bracket.incomeMinor > 0);
  const incomeTaxMinor = sumBy(brackets, 'taxMinor');
  return {
    currency,
    grossMinor,
    deductionMinor,
    brackets,
    incomeTaxMinor,
    contributions,
    takeHomeMinor:
      grossMinor - incomeTaxMinor - sumBy(contributions, 'amountMinor'),
  };
}

/** `wagesMinor` has one entry per earner, since the Social Security cap applies to each. */
export function computeUsTax(
  wagesMinor: number[],
  year: UsYear,
  status: FilingStatus,
): TaxResult {
  const { filing_statuses: statuses, employee_fica: fica } = US_YEARS[year];
  const table = statuses[status];
  const grossMinor = sum(wagesMinor);
  const medicareBands = [
    taxBand(grossMinor, fica.medicare_rate, 0),
    taxBand(
      grossMinor,
      fica.additional_medicare_rate,
      table.additional_medicare_threshold,
    ),
  ];
  return buildResult(
    'USD',
    grossMinor,
    table.standard_deduction * 100,
    table.brackets,
    [
      {
        name: 'socialSecurity',
        amountMinor: sumBy(
          wagesMinor,
          wage =>
            taxBand(
              wage,
              fica.social_security_rate,
              0,
              fica.social_security_wage_base,
            ).taxMinor,
        ),
      },
      { name: 'medicare', amountMinor: sumBy(medicareBands, 'taxMinor') },
    ],
  );
}

export function computeUkTax(grossMinor: number, year: UkYear): TaxResult {
  const {
    personal_allowance: allowance,
    personal_allowance_taper: taper,
    income_tax_bands: bands,
    employee_class_1_national_insurance: insurance,
  } = UK_YEARS[year];
  // The allowance falls by a whole pound for each two pounds above the threshold.
  const reduction = Math.floor(
    taxBand(
      grossMinor,
      taper.reduction_rate,
      taper.adjusted_net_income_threshold,
    ).taxMinor / 100,
  );
  const insuranceBands = [
    taxBand(
      grossMinor,
      insurance.main_rate,
      insurance.annual_primary_threshold,
      insurance.annual_upper_earnings_limit,
    ),
    taxBand(
      grossMinor,
      insurance.additional_rate,
      insurance.annual_upper_earnings_limit,
    ),
  ];
  return buildResult(
    'GBP',
    grossMinor,
    Math.max(0, allowance - reduction) * 100,
    bands,
    [
      {
        name: 'nationalInsurance',
        amountMinor: sumBy(insuranceBands, 'taxMinor'),
      },
    ],
  );
}
