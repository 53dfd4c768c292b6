import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Vital } from './schema';

export type VitalRoutes = {
  VitalList: undefined;
  VitalForm: { type: Vital['type']; unit: string; vital?: Vital };
};

export type VitalScreenProps<Name extends keyof VitalRoutes> =
  NativeStackScreenProps<VitalRoutes, Name>;
