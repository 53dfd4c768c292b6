import type { en } from './locales/en';

export type Quantity = keyof typeof en.quantities;

/** A value in the quantity's base unit is `(value + offset) * factor`. */
interface Unit {
  name: keyof typeof en.units;
  symbol: string;
  factor: string;
  offset?: string;
}

export const UNITS: Record<Quantity, Unit[]> = {
  length: [
    { name: 'meter', symbol: 'm', factor: '1' },
    { name: 'kilometer', symbol: 'km', factor: '1000' },
    { name: 'centimeter', symbol: 'cm', factor: '0.01' },
    { name: 'millimeter', symbol: 'mm', factor: '0.001' },
    { name: 'inch', symbol: 'in', factor: '0.0254' },
    { name: 'foot', symbol: 'ft', factor: '0.3048' },
    { name: 'yard', symbol: 'yd', factor: '0.9144' },
    { name: 'mile', symbol: 'mi', factor: '1609.344' },
    { name: 'nauticalMile', symbol: 'nmi', factor: '1852' },
  ],
  mass: [
    { name: 'kilogram', symbol: 'kg', factor: '1' },
    { name: 'gram', symbol: 'g', factor: '0.001' },
    { name: 'milligram', symbol: 'mg', factor: '0.000001' },
    { name: 'tonne', symbol: 't', factor: '1000' },
    { name: 'ounce', symbol: 'oz', factor: '0.028349523125' },
    { name: 'pound', symbol: 'lb', factor: '0.45359237' },
    { name: 'stone', symbol: 'st', factor: '6.35029318' },
  ],
  temperature: [
    { name: 'celsius', symbol: '°C', factor: '1', offset: '273.15' },
    { name: 'fahrenheit', symbol: '°F', factor: '5/9', offset: '459.67' },
    { name: 'kelvin', symbol: 'K', factor: '1' },
  ],
  volume: [
    { name: 'liter', symbol: 'L', factor: '1' },
    { name: 'milliliter', symbol: 'mL', factor: '0.001' },
    { name: 'cubicMeter', symbol: 'm³', factor: '1000' },
    { name: 'usTeaspoon', symbol: 'US tsp', factor: '0.00492892159375' },
    { name: 'usTablespoon', symbol: 'US tbsp', factor: '0.01478676478125' },
    { name: 'usFluidOunce', symbol: 'US fl oz', factor: '0.0295735295625' },
    { name: 'usCup', symbol: 'US cup', factor: '0.2365882365' },
    { name: 'usGallon', symbol: 'US gal', factor: '3.785411784' },
    { name: 'imperialPint', symbol: 'UK pt', factor: '0.56826125' },
    { name: 'imperialGallon', symbol: 'UK gal', factor: '4.54609' },
  ],
  area: [
    { name: 'squareMeter', symbol: 'm²', factor: '1' },
    { name: 'squareCentimeter', symbol: 'cm²', factor: '0.0001' },
    { name: 'hectare', symbol: 'ha', factor: '10000' },
    { name: 'squareKilometer', symbol: 'km²', factor: '1000000' },
    { name: 'squareFoot', symbol: 'ft²', factor: '0.09290304' },
    { name: 'acre', symbol: 'ac', factor: '4046.8564224' },
    { name: 'squareMile', symbol: 'mi²', factor: '2589988.110336' },
  ],
  speed: [
    { name: 'kilometersPerHour', symbol: 'km/h', factor: '1000/3600' },
    { name: 'milesPerHour', symbol: 'mph', factor: '0.44704' },
    { name: 'metersPerSecond', symbol: 'm/s', factor: '1' },
    { name: 'knot', symbol: 'kn', factor: '1852/3600' },
  ],
  time: [
    { name: 'hour', symbol: 'h', factor: '3600' },
    { name: 'millisecond', symbol: 'ms', factor: '0.001' },
    { name: 'second', symbol: 's', factor: '1' },
    { name: 'minute', symbol: 'min', factor: '60' },
    { name: 'day', symbol: 'd', factor: '86400' },
    { name: 'week', symbol: 'wk', factor: '604800' },
    { name: 'julianYear', symbol: 'a', factor: '31557600' },
  ],
  data: [
    { name: 'gigabyte', symbol: 'GB', factor: '1e9' },
    { name: 'bit', symbol: 'bit', factor: '0.125' },
    { name: 'byte', symbol: 'B', factor: '1' },
    { name: 'kilobyte', symbol: 'kB', factor: '1e3' },
    { name: 'megabyte', symbol: 'MB', factor: '1e6' },
    { name: 'terabyte', symbol: 'TB', factor: '1e12' },
    { name: 'kibibyte', symbol: 'KiB', factor: '1024' },
    { name: 'mebibyte', symbol: 'MiB', factor: '1048576' },
    { name: 'gibibyte', symbol: 'GiB', factor: '1073741824' },
    { name: 'tebibyte', symbol: 'TiB', factor: '1099511627776' },
  ],
  pressure: [
    { name: 'bar', symbol: 'bar', factor: '100000' },
    {
      name: 'poundsPerSquareInch',
      symbol: 'psi',
      factor: '4.4482216152605/0.00064516',
    },
    { name: 'pascal', symbol: 'Pa', factor: '1' },
    { name: 'hectopascal', symbol: 'hPa', factor: '100' },
    { name: 'atmosphere', symbol: 'atm', factor: '101325' },
    { name: 'millimeterOfMercury', symbol: 'mmHg', factor: '133.322387415' },
  ],
  energy: [
    { name: 'kilocalorie', symbol: 'kcal', factor: '4184' },
    { name: 'joule', symbol: 'J', factor: '1' },
    { name: 'kilojoule', symbol: 'kJ', factor: '1000' },
    { name: 'kilowattHour', symbol: 'kWh', factor: '3600000' },
    { name: 'britishThermalUnit', symbol: 'BTU', factor: '1055.05585262' },
    { name: 'electronvolt', symbol: 'eV', factor: '1.602176634e-19' },
  ],
  power: [
    { name: 'kilowatt', symbol: 'kW', factor: '1000' },
    { name: 'watt', symbol: 'W', factor: '1' },
    { name: 'horsepower', symbol: 'hp', factor: '745.69987158227022' },
    { name: 'metricHorsepower', symbol: 'PS', factor: '735.49875' },
  ],
  angle: [
    { name: 'degree', symbol: '°', factor: '1' },
    { name: 'radian', symbol: 'rad', factor: '180/3.14159265358979323846' },
    { name: 'gradian', symbol: 'gon', factor: '0.9' },
    { name: 'arcminute', symbol: '′', factor: '1/60' },
    { name: 'turn', symbol: 'tr', factor: '360' },
  ],
};
