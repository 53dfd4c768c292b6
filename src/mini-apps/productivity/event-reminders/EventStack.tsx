import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import type { EventRoutes } from './routes';
import { EventFormScreen } from './screens/EventFormScreen';
import { EventListScreen } from './screens/EventListScreen';

const Stack = createNativeStackNavigator<EventRoutes>();

export function EventStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="EventList" component={EventListScreen} />
      <Stack.Screen
        name="EventForm"
        component={EventFormScreen}
        options={SLIDE_UP_OPTIONS}
        getId={({ params }) => params.event?.id}
      />
    </Stack.Navigator>
  );
}
