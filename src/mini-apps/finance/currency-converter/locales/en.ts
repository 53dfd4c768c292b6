export const en = {
  from: 'From',
  to: 'To',
  currencyButton: '{{side}}: {{name}}',
  result: 'Result: {{amount}}',
  swap: 'Swap currencies',
  ratesFrom: 'Rates from {{date}}',
  offline: "You're offline. Using rates from {{date}}.",
  refreshFailed: "Couldn't get new rates. Using rates from {{date}}.",
  noRate:
    'There is no rate between {{from}} and {{to}}. Choose another currency.',
  noRatesTitle: 'No rates yet',
  noRatesOffline:
    "You're offline. Connect once to download the rates, and the converter will work offline from then on.",
  pinned: 'Pinned',
  pinnedCurrencies: 'Pinned currencies',
  noPinned: 'Pin the currencies you use most to see them all at once.',
};
