import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import type { VitalRoutes } from './routes';
import { VitalFormScreen } from './VitalFormScreen';
import { VitalListScreen } from './VitalListScreen';

const Stack = createNativeStackNavigator<VitalRoutes>();

export function HealthTrackerScreen(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="VitalList" component={VitalListScreen} />
      <Stack.Screen
        name="VitalForm"
        component={VitalFormScreen}
        options={SLIDE_UP_OPTIONS}
      />
    </Stack.Navigator>
  );
}
