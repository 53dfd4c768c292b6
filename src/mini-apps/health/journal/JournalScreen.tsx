import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { STACK_OPTIONS } from '@/features/catalog/routes';
import { JournalEntryScreen } from './JournalEntryScreen';
import { JournalListScreen } from './JournalListScreen';
import type { JournalRoutes } from './routes';

const Stack = createNativeStackNavigator<JournalRoutes>();

export function JournalScreen(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="JournalList" component={JournalListScreen} />
      <Stack.Screen name="JournalEntry" component={JournalEntryScreen} />
    </Stack.Navigator>
  );
}
