import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import { BrowserScreen } from './BrowserScreen';
import { OffersScreen } from './OffersScreen';
import type { DealRoutes } from './routes';
import { TripSearchScreen } from './TripSearchScreen';

const Stack = createNativeStackNavigator<DealRoutes>();

export function DealStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="TripSearch" component={TripSearchScreen} />
      <Stack.Screen name="Offers" component={OffersScreen} />
      <Stack.Screen
        name="Browser"
        component={BrowserScreen}
        options={SLIDE_UP_OPTIONS}
      />
    </Stack.Navigator>
  );
}
