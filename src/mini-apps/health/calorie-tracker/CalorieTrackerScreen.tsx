import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import { MealFormScreen } from './MealFormScreen';
import { MealListScreen } from './MealListScreen';
import type { MealRoutes } from './routes';

const Stack = createNativeStackNavigator<MealRoutes>();

export function CalorieTrackerScreen(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="MealList" component={MealListScreen} />
      <Stack.Screen
        name="MealForm"
        component={MealFormScreen}
        options={SLIDE_UP_OPTIONS}
      />
    </Stack.Navigator>
  );
}
