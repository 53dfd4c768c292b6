import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import type { HabitRoutes } from './routes';
import { HabitDetailScreen } from './screens/HabitDetailScreen';
import { HabitFormScreen } from './screens/HabitFormScreen';
import { HabitListScreen } from './screens/HabitListScreen';

const Stack = createNativeStackNavigator<HabitRoutes>();

export function HabitStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="HabitList" component={HabitListScreen} />
      <Stack.Screen name="HabitDetail" component={HabitDetailScreen} />
      <Stack.Screen
        name="HabitForm"
        component={HabitFormScreen}
        options={SLIDE_UP_OPTIONS}
      />
    </Stack.Navigator>
  );
}
