import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { STACK_OPTIONS } from '@/features/catalog/routes';
import { LoanCalculatorScreen } from './LoanCalculatorScreen';
import type { LoanRoutes } from './routes';
import { ScheduleScreen } from './ScheduleScreen';

const Stack = createNativeStackNavigator<LoanRoutes>();

export function LoanStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="LoanCalculator" component={LoanCalculatorScreen} />
      <Stack.Screen name="LoanSchedule" component={ScheduleScreen} />
    </Stack.Navigator>
  );
}
