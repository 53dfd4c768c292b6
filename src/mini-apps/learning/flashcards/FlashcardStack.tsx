import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import { CardFormScreen } from './CardFormScreen';
import { DeckFormScreen } from './DeckFormScreen';
import { DeckListScreen } from './DeckListScreen';
import { DeckScreen } from './DeckScreen';
import { CardImportScreen } from './import/CardImportScreen';
import { ReviewScreen } from './review/ReviewScreen';
import type { FlashcardRoutes } from './routes';

const Stack = createNativeStackNavigator<FlashcardRoutes>();

export function FlashcardStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="DeckList" component={DeckListScreen} />
      <Stack.Screen name="Deck" component={DeckScreen} />
      <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
        <Stack.Screen name="DeckForm" component={DeckFormScreen} />
        <Stack.Screen name="CardForm" component={CardFormScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="CardImport" component={CardImportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
