export const en = {
  input: 'Input',
  output: 'Output',
  unit: 'Unit',
  units: {
    auto: 'Automatic',
    seconds: 'Seconds',
    milliseconds: 'Milliseconds',
    microseconds: 'Microseconds',
    nanoseconds: 'Nanoseconds',
  },
  invalid: 'Enter a Unix time, or a date such as 2027-01-15 09:00.',
  now: 'Now',
  localTime: 'Your time',
  readAs: 'Your time · read as {{unit}}',
  unixSeconds: 'Unix seconds',
  unixMilliseconds: 'Unix milliseconds',
  isoLocal: 'ISO 8601 · your time',
};
