export const en = {
  explain: 'Explain with AI',
  country: 'Country',
  countries: { us: 'United States', uk: 'United Kingdom' },
  year: 'Tax year',
  status: 'Filing status',
  statuses: {
    single: 'Single',
    married_filing_jointly: 'Married, jointly',
    married_filing_separately: 'Married, separately',
    head_of_household: 'Head of household',
  },
  wages: 'Annual pay before tax ({{currency}})',
  spouseWages: "Your spouse's annual pay",
  gross: 'Gross pay',
  taxFree: 'Tax-free',
  bracket: '{{rate}} bracket',
  bracketDetail: 'on {{amount}}',
  incomeTax: 'Income tax',
  contributions: {
    socialSecurity: 'Social Security',
    medicare: 'Medicare',
    nationalInsurance: 'National Insurance',
  },
  takeHome: 'Take-home pay',
  summary: '{{monthly}} a month · {{rate}} goes to tax and contributions',
  usScope:
    'US federal tax for {{year}} ({{status}}). Left out: state tax, credits, other deductions, AMT, capital gains and self-employment.',
  ukScope:
    'UK tax for {{year}}. Left out: Scottish rates, savings and dividends, marriage allowance, student loans and self-employment.',
  advice: 'Ask a tax adviser before you file.',
  calculation: 'Calculation',
};
