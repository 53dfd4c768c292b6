import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Bill } from './schema';

export type BillRoutes = {
  BillList: undefined;
  BillForm: { bill?: Bill };
};

export type BillScreenProps<Name extends keyof BillRoutes> =
  NativeStackScreenProps<BillRoutes, Name>;
