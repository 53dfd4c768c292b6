import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import type { SleepRoutes } from './routes';
import { SleepFormScreen } from './SleepFormScreen';
import { SleepListScreen } from './SleepListScreen';

const Stack = createNativeStackNavigator<SleepRoutes>();

export function SleepOptimizerScreen(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SleepList" component={SleepListScreen} />
      <Stack.Screen
        name="SleepForm"
        component={SleepFormScreen}
        options={SLIDE_UP_OPTIONS}
      />
    </Stack.Navigator>
  );
}
