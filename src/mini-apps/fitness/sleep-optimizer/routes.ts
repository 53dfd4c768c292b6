import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SleepLog } from './schema';

export type SleepRoutes = {
  SleepList: undefined;
  SleepForm: { log?: SleepLog; previousLog?: SleepLog };
};

export type SleepScreenProps<Name extends keyof SleepRoutes> =
  NativeStackScreenProps<SleepRoutes, Name>;
