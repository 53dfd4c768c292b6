import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import type { TaskRoutes } from './routes';
import { TaskFormScreen } from './screens/TaskFormScreen';
import { TaskListScreen } from './screens/TaskListScreen';

const Stack = createNativeStackNavigator<TaskRoutes>();

export function TaskStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="TaskList" component={TaskListScreen} />
      <Stack.Screen
        name="TaskForm"
        component={TaskFormScreen}
        options={SLIDE_UP_OPTIONS}
        getId={({ params }) => params.task.id}
      />
    </Stack.Navigator>
  );
}
