import type { en } from './en';

export const de: typeof en = {
  input: 'Eingabe',
  output: 'Ausgabe',
  unit: 'Einheit',
  units: {
    auto: 'Automatisch',
    seconds: 'Sekunden',
    milliseconds: 'Millisekunden',
    microseconds: 'Mikrosekunden',
    nanoseconds: 'Nanosekunden',
  },
  invalid: 'Gib eine Unix-Zeit oder ein Datum wie 2027-01-15 09:00 ein.',
  now: 'Jetzt',
  localTime: 'Deine Zeit',
  readAs: 'Deine Zeit · gelesen als {{unit}}',
  unixSeconds: 'Unix-Sekunden',
  unixMilliseconds: 'Unix-Millisekunden',
  isoLocal: 'ISO 8601 · deine Zeit',
};
