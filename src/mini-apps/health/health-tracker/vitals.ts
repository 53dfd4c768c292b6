import Big from 'big.js';
import type { LucideIcon } from 'lucide-react-native';
import DropletIcon from 'lucide-react-native/icons/droplet';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import HeartPulseIcon from 'lucide-react-native/icons/heart-pulse';
import WeightIcon from 'lucide-react-native/icons/weight';
import { getCurrentFormatters } from '@/i18n/translations';
import { getDecimalMark } from '@/lib/decimal';
import type { Vital } from './schema';

export type VitalType = Vital['type'];

interface VitalUnit {
  /** The size of the unit in the type's first unit. */
  factor: string;
  digits: number;
}

interface VitalKind {
  icon: LucideIcon;
  units: Record<string, VitalUnit>;
  /** The plausible range of each part of a reading, in the first unit. */
  ranges: [number, number][];
}

export const VITAL_KINDS: Record<VitalType, VitalKind> = {
  weight: {
    icon: WeightIcon,
    units: {
      kg: { factor: '1', digits: 1 },
      lb: { factor: '0.45359237', digits: 1 },
    },
    ranges: [[1, 500]],
  },
  bp: {
    icon: GaugeIcon,
    units: { mmHg: { factor: '1', digits: 0 } },
    ranges: [
      [50, 280],
      [25, 180],
    ],
  },
  heartRate: {
    icon: HeartPulseIcon,
    units: { bpm: { factor: '1', digits: 0 } },
    ranges: [[20, 260]],
  },
  // Glucose has 180.156 g/mol.
  glucose: {
    icon: DropletIcon,
    units: {
      'mg/dL': { factor: '1', digits: 0 },
      'mmol/L': { factor: '18.0156', digits: 1 },
    },
    ranges: [[10, 900]],
  },
};

/** Returns the parts of a reading in `unit`. In its own unit, they are exactly as entered. */
export function convertVital(
  { type, value, unit }: Pick<Vital, 'type' | 'value' | 'unit'>,
  targetUnit: string,
): string[] {
  const { units } = VITAL_KINDS[type];
  const { factor, digits } = units[targetUnit];
  return value
    .split('/')
    .map(part =>
      unit === targetUnit
        ? part
        : Big(part).times(units[unit].factor).div(factor).toFixed(digits),
    );
}

export function getPlausibleRange(
  type: VitalType,
  unit: string,
  partIndex: number,
): number[] {
  const { ranges, units } = VITAL_KINDS[type];
  return ranges[partIndex].map(bound => bound / Number(units[unit].factor));
}

export function formatVital(vital: Vital, unit: string): string {
  return `${convertVital(vital, unit)
    .join('/')
    .replace(/\./g, getDecimalMark(getCurrentFormatters().locale))} ${unit}`;
}
