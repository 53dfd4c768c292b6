import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import { BillFormScreen } from './BillFormScreen';
import { BillListScreen } from './BillListScreen';
import type { BillRoutes } from './routes';

const Stack = createNativeStackNavigator<BillRoutes>();

export function BillStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="BillList" component={BillListScreen} />
      <Stack.Screen
        name="BillForm"
        component={BillFormScreen}
        options={SLIDE_UP_OPTIONS}
      />
    </Stack.Navigator>
  );
}
