import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Holding } from './schema';

export type InvestmentRoutes = {
  Portfolio: undefined;
  HoldingForm: { holding?: Holding };
};

export type InvestmentScreenProps<Name extends keyof InvestmentRoutes> =
  NativeStackScreenProps<InvestmentRoutes, Name>;
