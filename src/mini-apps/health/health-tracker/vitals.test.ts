import { convertVital } from './vitals';

const convertGlucose = (values, unit, targetUnit) =>
  values.flatMap(value =>
    convertVital({ type: 'glucose', value, unit }, targetUnit),
  );

it('converts mmol/L to mg/dL', () => {
  expect(convertGlucose(['7.6', '6.1', '10.6'], 'mmol/L', 'mg/dL')).toEqual([
    '137',
    '110',
    '191',
  ]);
});

it('shows a reading as entered in its own unit', () => {
  expect(convertGlucose(['7.6', '6.1', '10.65'], 'mmol/L', 'mmol/L')).toEqual([
    '7.6',
    '6.1',
    '10.65',
  ]);
});

it('converts mg/dL by the molar mass of glucose', () => {
  expect(convertGlucose(['100', '109', '145'], 'mg/dL', 'mmol/L')).toEqual([
    '5.6',
    '6.1',
    '8.0',
  ]);
});
