import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ExtraPayments, Loan } from './amortization';

export interface LoanPlan {
  loan: Loan;
  extra: ExtraPayments;
  currency: string;
}

export type LoanRoutes = {
  LoanCalculator: undefined;
  LoanSchedule: LoanPlan;
};

export type LoanScreenProps<Name extends keyof LoanRoutes> =
  NativeStackScreenProps<LoanRoutes, Name>;
