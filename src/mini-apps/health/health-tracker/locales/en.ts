export const en = {
  type: 'Measurement',
  types: {
    weight: 'Weight',
    bp: 'Blood pressure',
    heartRate: 'Heart rate',
    glucose: 'Glucose',
  },
  pressure: { first: 'Systolic', second: 'Diastolic' },
  unit: 'Unit',
  date: 'Date',
  time: 'Time',
  latest: 'Latest',
  readings: 'Readings',
  trend: 'Trend from {{from}} to {{to}}',
  implausible: 'Enter a value from {{min}} to {{max}} {{unit}}.',
  diastolicTooHigh: 'This must be lower than the systolic value.',
  empty: 'Add a reading to see its trend, and export them for your doctor.',
};
