export const en = {
  description: 'A mix of assets for your goal, and how it could grow.',
  goal: 'Your goal',
  goalPlaceholder: 'A deposit for a flat',
  horizon: 'Years until then',
  risk: 'Risk that you accept',
  risks: { low: 'Low', medium: 'Medium', high: 'High' },
  initial: 'Starting amount ({{currency}})',
  monthly: 'Monthly amount ({{currency}})',
  advice: 'Investments can lose value.',
  assets: {
    stocks: 'Stocks',
    bonds: 'Bonds',
    realEstate: 'Real estate',
    gold: 'Gold',
    cash: 'Cash',
  },
  projection: 'Projection',
  afterYears_one: 'After 1 year',
  afterYears_other: 'After {{count}} years',
  assumption:
    'You pay in {{paidIn}}. This assumes {{rate}} a year, before fees, tax and inflation.',
  nextSteps: 'Next steps',
};
