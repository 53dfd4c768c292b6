import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import type { InvestmentRoutes } from './routes';
import { HoldingFormScreen } from './screens/HoldingFormScreen';
import { PortfolioScreen } from './screens/PortfolioScreen';

const Stack = createNativeStackNavigator<InvestmentRoutes>();

export function InvestmentStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Portfolio" component={PortfolioScreen} />
      <Stack.Screen
        name="HoldingForm"
        component={HoldingFormScreen}
        options={SLIDE_UP_OPTIONS}
      />
    </Stack.Navigator>
  );
}
