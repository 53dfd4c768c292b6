import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import { RecordFormScreen } from './RecordFormScreen';
import { RecordListScreen } from './RecordListScreen';
import { RecordViewScreen } from './RecordViewScreen';
import type { RecordRoutes } from './routes';

const Stack = createNativeStackNavigator<RecordRoutes>();

export function MedicalRecordsScreen(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="RecordList" component={RecordListScreen} />
      <Stack.Screen
        name="RecordForm"
        component={RecordFormScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <Stack.Screen name="RecordView" component={RecordViewScreen} />
    </Stack.Navigator>
  );
}
