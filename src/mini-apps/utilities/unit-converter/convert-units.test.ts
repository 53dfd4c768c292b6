import { convertToAllUnits } from './convert-units';
import { UNITS } from './units';

it.each([
  ['length', '1', 'mi', 'km', '1.609344'],
  ['mass', '1', 'lb', 'g', '453.59237'],
  ['temperature', '-40', '°F', '°C', '-40'],
  ['temperature', '32', '°F', '°C', '0'],
  ['temperature', '37', '°C', '°F', '98.6'],
  ['volume', '1', 'US gal', 'US fl oz', '128'],
  ['area', '640', 'ac', 'mi²', '1'],
  ['speed', '1', 'kn', 'km/h', '1.852'],
  ['data', '1', 'TiB', 'B', '1099511627776'],
  ['pressure', '1', 'atm', 'psi', '14.69594878'],
  ['energy', '1', 'eV', 'J', '1.602176634e-19'],
  ['power', '1', 'hp', 'W', '745.6998716'],
  ['angle', '180', '°', 'rad', '3.141592654'],
])('converts %s: %s %s to %s', (quantity, value, from, to, expected) => {
  const findIndex = symbol =>
    UNITS[quantity].findIndex(unit => unit.symbol === symbol);
  expect(
    convertToAllUnits(value, quantity, findIndex(from))[findIndex(to)],
  ).toBe(expected);
});
